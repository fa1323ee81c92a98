import {HttpStatus} from '@nestjs/common';
import sharp from 'sharp';
import {ApiException} from '../common/api-exception';
import type {PropertyPhoto} from './property-photo.entity';

const IMAGE_SIZE = {width: 1920, height: 1080};
const THUMBNAIL_SIZE = {width: 640, height: 360};
const JPEG_QUALITY = 82;
/** Admits a 200-megapixel phone camera. */
const MAX_PIXEL_COUNT = 210_000_000;
const TRANSPARENCY_BACKGROUND = '#12182e';

// Uploads reach only the decoders of photo formats, not those of SVG, TIFF or PDF.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadHeifBuffer',
  ],
});

/** Rotates and crops `upload` to the TV's screen. sharp writes no metadata, so the GPS position is dropped. */
export async function convertPhoto(
  upload: Buffer,
): Promise<Omit<PropertyPhoto, 'propertyId'>> {
  try {
    // Many cameras write JPEG files that decode completely, but with warnings.
    const image = await sharp(upload, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_PIXEL_COUNT,
    })
      .resize(IMAGE_SIZE)
      .flatten({background: TRANSPARENCY_BACKGROUND})
      .jpeg({quality: JPEG_QUALITY})
      .toBuffer();
    return {
      image,
      thumbnail: await sharp(image).resize(THUMBNAIL_SIZE).jpeg().toBuffer(),
    };
  } catch {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'photoUnreadable',
      'photo must be a complete JPEG, PNG, WebP or AVIF image',
    );
  }
}
