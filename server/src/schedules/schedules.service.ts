import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {CredentialCipher} from '../crypto/credential-cipher';
import {readWifi} from '../guest-screens/wifi';
import type {
  ClearRequestDto,
  ScheduleDto,
  SchedulePropertyDto,
} from './schedule.dto';
import {
  type DeviceRow,
  loadDeviceRow,
  loadStayRows,
  type PropertyRow,
} from './schedule.query';
import {listScheduleStays} from './schedule-stays';
import {getCompatibleZoneName} from './zone-names';

function listClearRequests({openRuns}: DeviceRow): ClearRequestDto[] {
  return openRuns
    .filter(run => run.clearRequestId !== null)
    .map(run => ({
      id: run.clearRequestId,
      runId: run.runId,
      kind: run.clearRequestKind,
      requestedAt: new Date(run.clearRequestedAt),
    }));
}

@Injectable()
export class SchedulesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly cipher: CredentialCipher,
    private readonly clock: Clock,
  ) {}

  /** Without `requestedStayId`, the active stay is the one of the TV's last heartbeat. */
  async getSchedule(
    deviceId: string,
    requestedStayId: string | undefined,
  ): Promise<ScheduleDto> {
    const device = await loadDeviceRow(this.dataSource, deviceId);
    const {property, activationId} = device;
    const activeStayId = requestedStayId ?? device.activeStayId;
    // Taken before the stays are read: a later time could end a stay whose extension this read missed.
    const now = this.clock.getNow();
    const stayRows = property
      ? await loadStayRows(this.dataSource, {
          deviceId,
          propertyId: property.id,
          activeStayId,
          openRunIds: device.openRuns.map(run => run.runId),
          now,
        })
      : [];
    const stays = listScheduleStays(stayRows, activeStayId, now);

    return {
      serverTime: now,
      guestMode: device.guestMode,
      roomLabel: device.roomLabel,
      adminPinHash: device.adminPinHash,
      property:
        property &&
        this.toPropertyDto(
          property,
          stays.some(stay => stay.checkoutAt > now),
        ),
      activation:
        property && activationId
          ? {id: activationId, stayId: device.activationStayId}
          : null,
      stays,
      clearRequests: listClearRequests(device),
    };
  }

  private toPropertyDto(
    {wifiSsid, encryptedWifiPassword, ...settings}: PropertyRow,
    expectsGuest: boolean,
  ): SchedulePropertyDto {
    return {
      ...settings,
      timeZone: settings.timeZone && getCompatibleZoneName(settings.timeZone),
      wifi: expectsGuest
        ? readWifi({wifiSsid, encryptedWifiPassword}, this.cipher)
        : null,
    };
  }
}
