export async function createFormFile(uri) {
  const response = await fetch(uri)
  return response.blob()
}
