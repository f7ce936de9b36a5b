/** React Native's FormData reads the file from its URI. */
export async function createFormFile(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' }
}
