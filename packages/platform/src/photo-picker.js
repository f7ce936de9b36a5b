import { LIMITS } from '@demitasse/core'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'

import { createFormFile } from './form-file'

/**
 * Returns a FormData value for the picture that the member picks, or null if they cancel.
 * Camera pictures are often HEIC or above the upload limit, so each becomes a smaller JPEG.
 */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  })
  if (canceled) return null

  const image = await ImageManipulator.manipulate(assets[0].uri)
    .resize({ width: 2 * LIMITS.photoPixels })
    .renderAsync()
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
  return createFormFile(uri)
}
