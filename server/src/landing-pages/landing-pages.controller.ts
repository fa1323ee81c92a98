import {Controller, Get, Param, Query, Res} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';
import {Public} from '../auth/auth.decorators';
import {createNotFoundException} from '../common/api-exception';
import {
  LANDING_PAGE_HEADERS,
  type LandingPage,
  renderLandingPage,
} from './landing-page';

const APP_SCHEME = 'afterstay://';
const LINK_CODE_PATTERN = /^[a-z0-9]{8}$/i;
const APP_SCREENS = ['runs', 'properties', 'connections'];
const CONTINUE_TEXT = {
  heading: 'Continue in the app',
  explanation:
    'Your properties, TVs and checkouts are in Afterstay on your phone.',
};

function sendPage(reply: FastifyReply, page: LandingPage): void {
  void reply.headers(LANDING_PAGE_HEADERS).send(renderLandingPage(page));
}

/** Pages that pass a link on to the phone app. They read no data, so a mail scanner consumes no token. */
@Controller()
@Public()
@ApiExcludeController()
export class LandingPagesController {
  @Get('sign-in')
  getSignInPage(@Res() reply: FastifyReply, @Query('token') token = ''): void {
    sendPage(reply, {
      heading: 'Finish signing in',
      explanation: 'Open the app, and you are signed in. This link works once.',
      appUrl: `${APP_SCHEME}sign-in?token=${encodeURIComponent(token)}`,
    });
  }

  @Get('link/:code')
  getLinkPage(@Res() reply: FastifyReply, @Param('code') code: string): void {
    sendPage(reply, {
      heading: 'Link this TV',
      explanation:
        'Open the app to choose its property. You can also type the code there.',
      appUrl: `${APP_SCHEME}link/${encodeURIComponent(code)}`,
      code: LINK_CODE_PATTERN.test(code) ? code.toUpperCase() : undefined,
    });
  }

  @Get('open')
  getAppPage(@Res() reply: FastifyReply): void {
    sendPage(reply, {...CONTINUE_TEXT, appUrl: APP_SCHEME});
  }

  @Get('open/:screen/:id')
  getScreenPage(
    @Res() reply: FastifyReply,
    @Param('screen') screen: string,
    @Param('id') id: string,
  ): void {
    if (!APP_SCREENS.includes(screen)) {
      throw createNotFoundException('Page');
    }
    sendPage(reply, {...CONTINUE_TEXT, appUrl: `${APP_SCHEME}${screen}/${id}`});
  }
}
