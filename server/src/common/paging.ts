import type {Type as Constructor} from '@nestjs/common';
import {Type} from 'class-transformer';
import {z} from 'zod';
import {createInvalidInputException} from './api-exception';
import {IntegerField, ObjectField, TextField} from './fields';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_CURSOR_LENGTH = 4000;

/** The cursor of a list that is ordered by an instant and then by id. */
export const TIME_CURSOR_SCHEMA = z.tuple([
  z.iso.datetime().regex(/^[12]/),
  z.uuid(),
]);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export class PageQueryDto {
  @TextField({isOptional: true, maxLength: MAX_CURSOR_LENGTH})
  cursor?: string;

  @Type(() => Number)
  @IntegerField({isOptional: true, minimum: 1, maximum: MAX_PAGE_SIZE})
  limit: number = DEFAULT_PAGE_SIZE;
}

export function createPageDto<Item>(
  itemClass: Constructor<Item>,
): Constructor<Page<Item>> {
  class PageDto {
    @ObjectField(() => itemClass, {isArray: true})
    items!: Item[];

    @TextField({isNullable: true})
    nextCursor!: string | null;
  }
  return PageDto;
}

export function decodeCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) {
    return null;
  }
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createInvalidInputException({
      cursor: 'cursor must be the nextCursor of a previous page',
    });
  }
}

/** `rows` holds up to `limit + 1` rows; the extra one shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
  toItem: (row: Row) => Item,
): Page<Item> {
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor:
      rows.length > limit
        ? Buffer.from(JSON.stringify(getSortKey(rows[limit - 1]))).toString(
            'base64url',
          )
        : null,
  };
}
