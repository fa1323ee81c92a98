import {Injectable} from '@nestjs/common';
import {DateTime} from 'luxon';
import {DataSource} from 'typeorm';
import {z} from 'zod';
import {Clock} from '../clock/clock';
import {createPage, decodeCursor} from '../common/paging';
import {
  type PropertyListQueryDto,
  type PropertyOverviewDto,
  type PropertySummaryDto,
  type PropertySummaryPageDto,
  toPropertySummaryDto,
} from './property-summary.dto';
import {PROPERTY_PAGE_SQL, PROPERTY_TOTALS_SQL} from './property-summary.sql';

const SORT_KEY_SCHEMA = z.array(
  z.string().refine(text => !text.includes('\0')),
);

type PageRow = PropertySummaryDto & {sortKey: string[]};

interface TotalsRow extends Omit<PropertyOverviewDto, 'leavingTodayCount'> {
  timeZone: string | null;
  nearCheckoutAt: Date | null;
}

function isLeavingToday(
  {timeZone, nearCheckoutAt}: TotalsRow,
  now: Date,
): boolean {
  if (timeZone === null || nearCheckoutAt === null) {
    return false;
  }
  return DateTime.fromJSDate(nearCheckoutAt, {zone: timeZone}).hasSame(
    DateTime.fromJSDate(now, {zone: timeZone}),
    'day',
  );
}

function sumColumn(
  rows: TotalsRow[],
  column: keyof TotalsRow & keyof PropertyOverviewDto,
): number {
  return rows.reduce((sum, row) => sum + row[column], 0);
}

@Injectable()
export class PropertyListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listProperties(
    hostId: string,
    {search, connectionId, cursor, limit}: PropertyListQueryDto,
  ): Promise<PropertySummaryPageDto> {
    const rows = await this.dataSource.query<PageRow[]>(PROPERTY_PAGE_SQL, [
      hostId,
      this.clock.getNow(),
      search?.match(/\S+/g) ?? [],
      connectionId ?? null,
      decodeCursor(cursor, SORT_KEY_SCHEMA),
      limit + 1,
    ]);
    return createPage(rows, limit, row => row.sortKey, toPropertySummaryDto);
  }

  async getOverview(hostId: string): Promise<PropertyOverviewDto> {
    const now = this.clock.getNow();
    const rows = await this.dataSource.query<TotalsRow[]>(PROPERTY_TOTALS_SQL, [
      hostId,
      now,
    ]);
    return {
      propertyCount: sumColumn(rows, 'propertyCount'),
      leavingTodayCount: sumColumn(
        rows.filter(row => isLeavingToday(row, now)),
        'propertyCount',
      ),
      deviceCount: sumColumn(rows, 'deviceCount'),
      onlineDeviceCount: sumColumn(rows, 'onlineDeviceCount'),
      problemCount: sumColumn(rows, 'problemCount'),
    };
  }
}
