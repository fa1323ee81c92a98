import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AuthController} from './auth.controller';
import {AuthGuard} from './auth.guard';
import {Host} from './host.entity';
import {MagicLinkToken} from './magic-link-token.entity';
import {MagicLinkService} from './magic-link.service';
import {Session} from './session.entity';
import {SessionsService} from './sessions.service';

@Module({
  imports: [TypeOrmModule.forFeature([Host, Session, MagicLinkToken])],
  controllers: [AuthController],
  providers: [
    MagicLinkService,
    SessionsService,
    {provide: APP_GUARD, useClass: AuthGuard},
  ],
  exports: [SessionsService],
})
export class AuthModule {}
