import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {ApiException} from '../common/api-exception';
import type {ApiErrorDto} from './api-error.dto';

const CODE_BY_STATUS: Record<number, string> = {
  [HttpStatus.NOT_FOUND]: 'notFound',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'payloadTooLarge',
  [HttpStatus.UNSUPPORTED_MEDIA_TYPE]: 'unsupportedMediaType',
};

/** Nest's exceptions and Fastify's errors carry a status; any other error is unexpected. */
function getStatusCode(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'statusCode' in error
    ? Number(error.statusCode)
    : HttpStatus.INTERNAL_SERVER_ERROR;
}

export function toApiError(error: unknown): ApiErrorDto {
  if (error instanceof ApiException) {
    return {
      statusCode: error.getStatus(),
      code: error.code,
      message: error.message,
      fields: error.fields,
    };
  }
  if (
    error instanceof Error &&
    getStatusCode(error) < HttpStatus.INTERNAL_SERVER_ERROR
  ) {
    const statusCode = getStatusCode(error);
    return {
      statusCode,
      code: CODE_BY_STATUS[statusCode] ?? 'invalidInput',
      message: error.message,
    };
  }
  return {
    statusCode: HttpStatus.INTERNAL_SERVER_ERROR,
    code: 'internalError',
    message: 'Internal server error',
  };
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const apiError = toApiError(error);
    if (apiError.statusCode === HttpStatus.INTERNAL_SERVER_ERROR) {
      this.logger.error({
        error,
        route: reply.request.routeOptions.url,
        message: 'Request failed',
      });
    }
    void reply
      .status(apiError.statusCode)
      .type('application/json')
      .send(apiError);
  }
}
