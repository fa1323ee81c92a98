import {Controller, Get, Param, Res} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';
import {
  CurrentHostId,
  CurrentSessionId,
  DeviceOnly,
  HostOnly,
} from '../auth/auth.decorators';
import {StreamRegistry} from './stream-registry';

const STREAM_CONTENT = {'text/event-stream': {schema: {type: 'string'}}};

@Controller()
export class EventsController {
  constructor(private readonly streams: StreamRegistry) {}

  @Get('events')
  @HostOnly()
  @ApiOkResponse({
    description:
      'The events ping, changed {topic, propertyId} and alertRaised.',
    content: STREAM_CONTENT,
  })
  streamHostEvents(
    @CurrentHostId() hostId: string,
    @CurrentSessionId() sessionId: string,
    @Res() reply: FastifyReply,
  ): void {
    this.streams.openStream(reply, {hostId, sessionId});
  }

  @Get('devices/:id/events')
  @DeviceOnly()
  @ApiOkResponse({
    description: 'The events ping and scheduleChanged.',
    content: STREAM_CONTENT,
  })
  streamDeviceEvents(
    @Param('id') deviceId: string,
    @Res() reply: FastifyReply,
  ): void {
    this.streams.openStream(reply, {deviceId});
  }
}
