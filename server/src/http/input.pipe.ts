import type {ArgumentMetadata, PipeTransform, Type} from '@nestjs/common';
import {plainToInstance} from 'class-transformer';
import {
  isObject,
  isUUID,
  validateSync,
  type ValidationError,
} from 'class-validator';
import {
  createInvalidInputException,
  createNotFoundException,
} from '../common/api-exception';

const MAX_NESTING_DEPTH = 8;

/** Refuses text that PostgreSQL cannot store, and nesting that would overflow the validator's stack. */
function assertStorable(
  value: unknown,
  fieldName: string,
  depth: number,
): void {
  if (
    typeof value === 'string' &&
    (value.includes('\0') || !value.isWellFormed())
  ) {
    throw createInvalidInputException({
      [fieldName]: `${fieldName} must be valid Unicode without NUL characters`,
    });
  }
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth > MAX_NESTING_DEPTH) {
    throw createInvalidInputException({
      [fieldName]: `${fieldName} is nested more than ${MAX_NESTING_DEPTH} levels deep`,
    });
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, fieldName, depth);
    assertStorable(child, depth === 0 ? key : fieldName, depth + 1);
  }
}

function listFieldMessages(
  errors: ValidationError[],
  pathPrefix = '',
): [string, string][] {
  return errors.flatMap(({property, constraints, children = []}) =>
    constraints
      ? [[pathPrefix + property, Object.values(constraints)[0]]]
      : listFieldMessages(children, `${pathPrefix}${property}.`),
  );
}

function parseDto(dtoClass: Type<object>, value: unknown): object {
  if (!isObject(value)) {
    throw createInvalidInputException({body: 'body must be a JSON object'});
  }
  const dto = plainToInstance(dtoClass, value);
  const errors = validateSync(dto, {whitelist: true, stopAtFirstError: true});
  if (errors.length > 0) {
    throw createInvalidInputException(
      Object.fromEntries(listFieldMessages(errors)),
    );
  }
  return dto;
}

/** Validates every path parameter, query and body before a controller receives it. */
export class InputPipe implements PipeTransform {
  transform(value: unknown, {type, data, metatype}: ArgumentMetadata): unknown {
    if (type === 'custom') {
      return value;
    }
    if (type === 'param' && data === 'id') {
      if (!isUUID(value)) {
        throw createNotFoundException('Resource');
      }
      return String(value).toLowerCase();
    }
    assertStorable(value, data ?? type, 0);
    return data === undefined && metatype
      ? parseDto(metatype, value ?? {})
      : value;
  }
}
