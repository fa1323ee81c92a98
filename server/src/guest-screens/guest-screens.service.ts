import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {createNotFoundException} from '../common/api-exception';
import {CredentialCipher} from '../crypto/credential-cipher';
import {UPDATE_LOCK} from '../database/row-locks';
import {EventPublisher} from '../events/event-publisher';
import {findHostProperty} from '../properties/find-host-property';
import {Property} from '../properties/property.entity';
import {convertPhoto} from './convert-photo';
import type {
  GuestScreenAppDto,
  GuestScreenDto,
  GuestScreenUpdateDto,
} from './guest-screen.dto';
import {PropertyPhoto} from './property-photo.entity';
import {readWifi, toWifiColumns} from './wifi';

@Injectable()
export class GuestScreensService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly cipher: CredentialCipher,
    private readonly events: EventPublisher,
  ) {}

  async getGuestScreen(
    hostId: string,
    propertyId: string,
  ): Promise<GuestScreenDto> {
    const {manager} = this.dataSource;
    const property = await findHostProperty(manager, hostId, propertyId);
    const photo = await manager.findOne(PropertyPhoto, {
      select: {propertyId: true, thumbnail: true},
      where: {propertyId},
    });
    return {
      language: property.language,
      clockFormat: property.clockFormat,
      wifi: readWifi(property, this.cipher),
      hostNote: property.hostNote,
      hiddenPackageNames: property.hiddenPackageNames,
      apps: await this.listApps(propertyId),
      photo:
        photo && property.photoId
          ? {
              id: property.photoId,
              thumbnailDataUri: `data:image/jpeg;base64,${photo.thumbnail.toString('base64')}`,
            }
          : null,
    };
  }

  updateGuestScreen(
    hostId: string,
    propertyId: string,
    {wifi, ...settings}: GuestScreenUpdateDto,
  ): Promise<GuestScreenDto> {
    const wifiColumns =
      wifi === undefined ? {} : toWifiColumns(wifi, this.cipher);
    // Unlike update, save accepts a change of no column.
    return this.applyChange(hostId, propertyId, manager =>
      manager.save(Property, {id: propertyId, ...settings, ...wifiColumns}),
    );
  }

  /** Calls `readUpload` only for the host's own property, because decoding is expensive. */
  async replacePhoto(
    hostId: string,
    propertyId: string,
    readUpload: () => Promise<Buffer>,
  ): Promise<GuestScreenDto> {
    await findHostProperty(this.dataSource.manager, hostId, propertyId);
    const photo = await convertPhoto(await readUpload());
    return this.applyChange(hostId, propertyId, async manager => {
      await manager.upsert(PropertyPhoto, {propertyId, ...photo}, [
        'propertyId',
      ]);
      await manager.update(Property, propertyId, {photoId: randomUUID()});
    });
  }

  deletePhoto(hostId: string, propertyId: string): Promise<GuestScreenDto> {
    return this.applyChange(hostId, propertyId, async manager => {
      await manager.delete(PropertyPhoto, {propertyId});
      await manager.update(Property, propertyId, {photoId: null});
    });
  }

  async getDevicePhoto(deviceId: string): Promise<Buffer> {
    const [photo] = await this.dataSource.query<{image: Buffer}[]>(
      'SELECT image FROM property_photo JOIN device USING (property_id) WHERE device.id = $1',
      [deviceId],
    );
    if (!photo) {
      throw createNotFoundException('Photo');
    }
    return photo.image;
  }

  /** Runs `writeChange` with the property locked, and notifies its TVs and its host. */
  private async applyChange(
    hostId: string,
    propertyId: string,
    writeChange: (manager: EntityManager) => Promise<unknown>,
  ): Promise<GuestScreenDto> {
    await this.dataSource.transaction(async manager => {
      await findHostProperty(manager, hostId, propertyId, UPDATE_LOCK);
      await writeChange(manager);
      await this.events.publishToPropertyDevices(manager, [propertyId]);
      await this.events.publishToHost(
        manager,
        hostId,
        'properties',
        propertyId,
      );
    });
    return this.getGuestScreen(hostId, propertyId);
  }

  private listApps(propertyId: string): Promise<GuestScreenAppDto[]> {
    return this.dataSource.query(
      `SELECT "packageName", min(label) AS label, bool_and("isCleared") AS "isCleared"
       FROM device, jsonb_to_recordset(device.apps) AS app("packageName" text, label text, "isCleared" boolean)
       WHERE device.property_id = $1
       GROUP BY "packageName" ORDER BY lower(min(label)), "packageName"`,
      [propertyId],
    );
  }
}
