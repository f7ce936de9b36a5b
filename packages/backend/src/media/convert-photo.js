import { COLORS, LIMITS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'
import sharp from 'sharp'

const MAX_INPUT_PIXELS = 120_000_000

// Uploaded bytes reach no decoder other than these two.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] })

/** Returns an upright, square JPEG without metadata. `bytes` must hold a JPEG or PNG. */
export async function convertPhoto(bytes) {
  try {
    // Some phone cameras write JPEGs that decode correctly but with warnings.
    return await sharp(bytes, { failOn: 'truncated', limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(LIMITS.photoPixels, LIMITS.photoPixels)
      .flatten({ background: COLORS.highest })
      .jpeg({ quality: 85 })
      .toBuffer()
  } catch {
    throw new ApiError('invalid_photo')
  }
}
