import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Public} from '../src/auth/auth.decorators';
import type {SessionDto} from '../src/auth/auth.dto';
import {SessionsService} from '../src/auth/sessions.service';
import {createNotFoundException} from '../src/common/api-exception';
import {ConnectionsService} from '../src/connections/connections.service';
import {StreamRegistry} from '../src/events/stream-registry';
import {Property} from '../src/properties/property.entity';
import {Reservation} from '../src/reservations/reservation.entity';
import {DemoFeed} from './demo-feed';
import {DevClock} from './dev-clock';
import {BookingChangeDto, ClockChangeDto, type DevState} from './dev.dto';
import {MailInbox, type ReceivedMail} from './mail-inbox';
import {HOST_EMAIL} from './seed-data';

/** The routes behind the preview's control panel. */
@Controller('dev')
@Public()
export class DevController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: DevClock,
    private readonly inbox: MailInbox,
    private readonly demoFeed: DemoFeed,
    private readonly streams: StreamRegistry,
    private readonly sessions: SessionsService,
    private readonly connections: ConnectionsService,
  ) {}

  @Get('state')
  async getState(): Promise<DevState> {
    const property = await this.findDemoProperty();
    const demoStay =
      property &&
      (await this.dataSource.manager.findOne(Reservation, {
        select: {
          guestFirstName: true,
          arrivalAt: true,
          departureAt: true,
          checkoutAt: true,
        },
        where: {
          propertyId: property.id,
          externalId: this.demoFeed.getStayExternalId(),
        },
        order: {checkoutAt: 'DESC'},
      }));
    return {
      now: this.clock.getNow(),
      clockOffsetMs: this.clock.offsetMs,
      hostEmail: HOST_EMAIL,
      demoPropertyId: property?.id ?? null,
      demoPropertyName: property?.name ?? null,
      demoStay,
    };
  }

  @Post('clock')
  @HttpCode(HttpStatus.OK)
  setClock(@Body() {now}: ClockChangeDto): Promise<DevState> {
    this.clock.setNow(now);
    this.streams.broadcastChange();
    return this.getState();
  }

  @Get('mail')
  listMail(): {items: ReceivedMail[]} {
    return {items: this.inbox.messages.toReversed()};
  }

  @Post('session')
  @HttpCode(HttpStatus.OK)
  async createSession(): Promise<SessionDto> {
    return {
      sessionToken: await this.sessions.createSession(
        this.dataSource.manager,
        HOST_EMAIL,
      ),
    };
  }

  @Post('booking')
  @HttpCode(HttpStatus.OK)
  async changeBooking(@Body() {action}: BookingChangeDto): Promise<DevState> {
    const property = await this.findDemoProperty();
    if (!property) {
      throw createNotFoundException('Demo property');
    }
    if (action === 'extend') {
      this.demoFeed.extendStay();
    } else if (action === 'cancel') {
      this.demoFeed.cancelStay();
    } else {
      this.demoFeed.restartStay(this.clock.getNow());
    }
    await this.connections.syncConnection(
      property.hostId,
      property.connectionId,
    );
    return this.getState();
  }

  private async findDemoProperty(): Promise<Property | null> {
    const {propertyId} = this.demoFeed;
    return propertyId
      ? this.dataSource.manager.findOneBy(Property, {id: propertyId})
      : null;
  }
}
