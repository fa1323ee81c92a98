import {Controller, HttpCode, HttpStatus, Param, Post} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {Public} from '../auth/auth.decorators';
import {IgnoreBody} from '../http/ignore-body';
import {SyncScheduler} from './sync-scheduler.service';

@Controller('webhooks')
export class WebhooksController {
  constructor(private readonly scheduler: SyncScheduler) {}

  /** The body holds guest data and is unauthenticated, so the request is only a trigger. */
  @Public()
  @IgnoreBody()
  @Post(':webhookToken')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({description: 'A sync is queued.'})
  receiveWebhook(@Param('webhookToken') webhookToken: string): Promise<void> {
    return this.scheduler.queueWebhookSync(webhookToken);
  }
}
