import {Injectable} from '@nestjs/common';
import {DataSource, type SelectQueryBuilder} from 'typeorm';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import {createNotFoundException} from '../common/api-exception';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQueryDto,
  TIME_CURSOR_SCHEMA,
} from '../common/paging';
import {Settings} from '../config/settings';
import type {ConnectionDto} from './connection.dto';
import {Connection} from './connection.entity';

type ConnectionRow = Omit<ConnectionDto, 'providerName' | 'webhookUrl'> &
  Pick<Connection, 'webhookToken' | 'createdAt'>;

const COLUMNS = `id, kind, provider, name, status, failure,
  last_sync_at AS "lastSyncAt", skipped_record_count AS "skippedRecordCount",
  webhook_token AS "webhookToken", created_at AS "createdAt",
  (SELECT count(*)::integer FROM property WHERE connection_id = connection.id) AS "propertyCount",
  (SELECT count(*)::integer FROM device JOIN property ON property.id = device.property_id
    WHERE connection_id = connection.id) AS "deviceCount"`;

@Injectable()
export class ConnectionQueries {
  constructor(
    private readonly dataSource: DataSource,
    private readonly registry: BookingSourceRegistry,
    private readonly settings: Settings,
  ) {}

  async listConnections(
    hostId: string,
    {cursor, limit}: PageQueryDto,
  ): Promise<Page<ConnectionDto>> {
    const query = this.selectConnections(hostId)
      .orderBy('created_at')
      .addOrderBy('id')
      .limit(limit + 1);
    const sortKey = decodeCursor(cursor, TIME_CURSOR_SCHEMA);
    if (sortKey !== null) {
      query.andWhere('(created_at, id) > (:...sortKey)', {sortKey});
    }
    const rows = await query.getRawMany<ConnectionRow>();
    return createPage(
      rows,
      limit,
      row => [row.createdAt, row.id],
      row => this.toConnectionDto(row),
    );
  }

  async getConnection(hostId: string, id: string): Promise<ConnectionDto> {
    const row = await this.selectConnections(hostId)
      .andWhere({id})
      .getRawOne<ConnectionRow>();
    if (row === undefined) {
      throw createNotFoundException('Connection');
    }
    return this.toConnectionDto(row);
  }

  private selectConnections(hostId: string): SelectQueryBuilder<Connection> {
    return this.dataSource
      .createQueryBuilder(Connection, 'connection')
      .select(COLUMNS)
      .where({hostId});
  }

  private toConnectionDto(row: ConnectionRow): ConnectionDto {
    return {
      id: row.id,
      kind: row.kind,
      provider: row.provider,
      providerName: this.registry.getProviderName(row.provider),
      name: row.name,
      status: row.status,
      failure: row.failure,
      lastSyncAt: row.lastSyncAt,
      propertyCount: row.propertyCount,
      deviceCount: row.deviceCount,
      skippedRecordCount: row.skippedRecordCount,
      webhookUrl:
        row.webhookToken &&
        `${this.settings.publicUrl}/webhooks/${row.webhookToken}`,
    };
  }
}
