import {HttpException, HttpStatus} from '@nestjs/common';

/** A refusal that clients translate by its `code`. */
export class ApiException extends HttpException {
  constructor(
    statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message, statusCode);
  }
}

/** Also the reply for another host's or TV's resource, whose existence stays hidden. */
export function createNotFoundException(resourceName: string): ApiException {
  return new ApiException(
    HttpStatus.NOT_FOUND,
    'notFound',
    `${resourceName} not found`,
  );
}

export function createInvalidInputException(
  fields: Record<string, string>,
): ApiException {
  return new ApiException(
    HttpStatus.BAD_REQUEST,
    'invalidInput',
    Object.values(fields).join('; '),
    fields,
  );
}
