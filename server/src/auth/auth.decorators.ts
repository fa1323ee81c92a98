import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiBearerAuth} from '@nestjs/swagger';
import type {FastifyRequest} from 'fastify';
import {QueueRequests} from '../http/queue-tv-requests';

declare module 'fastify' {
  /** AuthGuard sets the ids of the authenticated caller. */
  interface FastifyRequest {
    hostId?: string;
    sessionId?: string;
    deviceId?: string;
  }
}

type RouteDecorator = ClassDecorator & MethodDecorator;

export const AllowedCaller = Reflector.createDecorator<
  'anyone' | 'host' | 'device'
>();

export function Public(): RouteDecorator {
  return AllowedCaller('anyone');
}

export function HostOnly(): RouteDecorator {
  return applyDecorators(AllowedCaller('host'), ApiBearerAuth('sessionToken'));
}

export function DeviceOnly(): MethodDecorator {
  return applyDecorators(
    AllowedCaller('device'),
    ApiBearerAuth('deviceToken'),
    QueueRequests(),
  );
}

function createCallerIdDecorator(
  key: 'hostId' | 'sessionId' | 'deviceId',
): () => ParameterDecorator {
  return createParamDecorator(
    (_data: unknown, context: ExecutionContext) =>
      context.switchToHttp().getRequest<FastifyRequest>()[key],
  );
}

export const CurrentHostId = createCallerIdDecorator('hostId');
export const CurrentSessionId = createCallerIdDecorator('sessionId');
export const CurrentDeviceId = createCallerIdDecorator('deviceId');
