import type {AxiosResponse} from 'axios';
import {z} from 'zod';
import {BookingSourceError} from '../booking-source.error';
import type {SkippedRecord} from '../booking-source.types';
import {idSchema, isChronological} from '../source-values';
import type {Booking} from './api-provider.types';
import type {SendRequest} from './oauth-session';
import {parseResponse} from './parse-response';

// Ends the read when a provider ignores the paging parameters. 2,000 properties can fill 200 pages.
const MAX_PAGE_COUNT = 500;

const recordSchema = z.looseObject({});

type Query = Record<string, string | number | boolean | string[] | undefined>;

/** The name of a record's id field, or a function that builds the id. */
type IdSource = string | ((record: unknown) => string | null);

interface PagePosition<Item> {
  pageNumber: number;
  previousItems: Item[];
}

export interface Page<Item = unknown> {
  items: Item[];
  hasMore: boolean;
}

/** An adapter's only access to its provider during one read. It can send nothing but GET. */
export class ApiReader {
  readonly skippedRecords: SkippedRecord[] = [];
  requestCount = 0;

  constructor(private readonly sendRequest: SendRequest) {}

  async getResource<Body>(
    path: string,
    query: Query,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    return parseResponse(await this.sendGet(path, query), schema);
  }

  /** Like `getResource`, but 404 gives null. */
  async findResource<Body>(
    path: string,
    query: Query,
    schema: z.ZodType<Body>,
  ): Promise<Body | null> {
    const response = await this.sendGet(path, query);
    return response.status === 404 ? null : parseResponse(response, schema);
  }

  async readPages<Item = unknown>(
    readPage: (position: PagePosition<Item>) => Promise<Page<Item>>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
      const page = await readPage({pageNumber, previousItems: items});
      items.push(...page.items);
      if (!page.hasMore || page.items.length === 0) {
        return items;
      }
    }
    throw new BookingSourceError('responseMalformed');
  }

  /** Keeps only the fields that `schema` lists, and skips the records that it rejects. */
  parseProperties<Parsed>(
    records: unknown[],
    schema: z.ZodType<Parsed>,
    idField = 'id',
  ): Parsed[] {
    return this.parseRecords('property', records, schema, idField);
  }

  /** `idSource` must give a rejected record the id that `schema` gives its booking. */
  parseBookings(
    records: unknown[],
    schema: z.ZodType<Booking>,
    idSource: IdSource = 'id',
  ): Booking[] {
    const orderedSchema = schema.refine(hasOrderedTimes, {path: ['departure']});
    return this.parseRecords('stay', records, orderedSchema, idSource);
  }

  private parseRecords<Parsed>(
    recordType: SkippedRecord['recordType'],
    records: unknown[],
    schema: z.ZodType<Parsed>,
    idSource: IdSource,
  ): Parsed[] {
    return records.flatMap(record => {
      const result = schema.safeParse(record);
      if (result.success) {
        return [result.data];
      }
      this.skippedRecords.push({
        recordType,
        recordId:
          typeof idSource === 'string'
            ? getRecordId(record, idSource)
            : idSource(record),
        invalidFields: result.error.issues.map(issue => issue.path.join('.')),
      });
      return [];
    });
  }

  private sendGet(path: string, query: Query): Promise<AxiosResponse<string>> {
    this.requestCount++;
    const params = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) {
      [value ?? []].flat().forEach(item => params.append(name, String(item)));
    }
    return this.sendRequest({url: path, params});
  }
}

export function getRecordId(record: unknown, idField: string): string | null {
  const value = recordSchema.safeParse(record).data?.[idField];
  return idSchema.safeParse(value).data ?? null;
}

function hasOrderedTimes({segments}: Booking): boolean {
  return segments.every(({arrival, departure}) =>
    isChronological(arrival, departure),
  );
}

/** For a provider that reports a total. A full page is never trusted to be the last. */
export function createPage(
  items: unknown[],
  paging: {
    previousItems: unknown[];
    pageSize: number;
    totalCount?: number | null;
  },
): Page {
  const readCount = paging.previousItems.length + items.length;
  return {
    items,
    hasMore:
      items.length >= paging.pageSize ||
      readCount < (paging.totalCount ?? Infinity),
  };
}
