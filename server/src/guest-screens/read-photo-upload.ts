import type {} from '@fastify/multipart';
import {HttpStatus} from '@nestjs/common';
import type {FastifyRequest} from 'fastify';
import {
  ApiException,
  createInvalidInputException,
} from '../common/api-exception';

const MAX_PHOTO_MEGABYTES = 15;
const UPLOAD_LIMITS = {
  fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  files: 1,
  fields: 0,
};

export async function readPhotoUpload(
  request: FastifyRequest,
): Promise<Buffer> {
  try {
    const file = await request.file({limits: UPLOAD_LIMITS});
    if (file?.fieldname === 'photo') {
      return await file.toBuffer();
    }
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new ApiException(
        HttpStatus.PAYLOAD_TOO_LARGE,
        'payloadTooLarge',
        `photo must be at most ${MAX_PHOTO_MEGABYTES} MB`,
      );
    }
  }
  throw createInvalidInputException({
    photo: 'photo must be the only part of a multipart/form-data body',
  });
}
