import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';
import {CurrentSessionId, HostOnly, Public} from './auth.decorators';
import {
  MagicLinkRequestDto,
  MagicLinkVerificationDto,
  SessionDto,
} from './auth.dto';
import {MagicLinkService} from './magic-link.service';
import {SessionsService} from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly magicLinks: MagicLinkService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('magic')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  requestMagicLink(
    @Body() body: MagicLinkRequestDto,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.magicLinks.requestMagicLink(body.email, clientAddress);
  }

  @Post('verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({type: SessionDto})
  verifyMagicLink(@Body() body: MagicLinkVerificationDto): Promise<SessionDto> {
    return this.magicLinks.verifyMagicLink(body.token);
  }

  @Delete('session')
  @HostOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@CurrentSessionId() sessionId: string): Promise<void> {
    return this.sessions.revokeSession(sessionId);
  }
}
