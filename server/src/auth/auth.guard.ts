import {
  type CanActivate,
  type ExecutionContext,
  HttpStatus,
  Injectable,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {FastifyRequest} from 'fastify';
import {DataSource} from 'typeorm';
import {ApiException, createNotFoundException} from '../common/api-exception';
import {hashToken} from '../crypto/tokens';
import {AllowedCaller} from './auth.decorators';
import {SessionsService} from './sessions.service';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

type RouteRequest = FastifyRequest<{Params: {id?: string}}>;

function createUnauthorizedException(): ApiException {
  return new ApiException(
    HttpStatus.UNAUTHORIZED,
    'unauthorized',
    'The bearer token is missing or not valid for this route',
  );
}

/** Authenticates every request, and denies a route that declares no caller. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const allowedCaller = this.reflector.getAllAndOverride(AllowedCaller, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (allowedCaller === 'anyone') {
      return true;
    }
    const request = context.switchToHttp().getRequest<RouteRequest>();
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (token && allowedCaller === 'host') {
      await this.authenticateHost(request, token);
    } else if (token && allowedCaller === 'device') {
      await this.authenticateDevice(request, token);
    } else {
      throw createUnauthorizedException();
    }
    return true;
  }

  private async authenticateHost(
    request: RouteRequest,
    token: string,
  ): Promise<void> {
    const session = await this.sessions.resumeSession(token);
    if (!session) {
      throw createUnauthorizedException();
    }
    request.hostId = session.hostId;
    request.sessionId = session.id;
  }

  private async authenticateDevice(
    request: RouteRequest,
    token: string,
  ): Promise<void> {
    const [device] = await this.dataSource.query<{id: string}[]>(
      'SELECT id FROM device WHERE token_hash = $1',
      [hashToken(token)],
    );
    if (!device) {
      throw createUnauthorizedException();
    }
    if (
      request.routeOptions.url?.startsWith('/devices/:id') &&
      request.params.id?.toLowerCase() !== device.id
    ) {
      throw createNotFoundException('Device');
    }
    request.deviceId = device.id;
  }
}
