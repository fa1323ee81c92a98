import {applyDecorators, type Type as Constructor} from '@nestjs/common';
import {ApiProperty, type ApiPropertyOptions} from '@nestjs/swagger';
import {Transform, Type} from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsBoolean,
  IsDate,
  IsEmail,
  IsIn,
  IsInt,
  IsObject,
  IsString,
  IsTimeZone,
  IsUUID,
  Matches,
  Max,
  Min,
  MinLength,
  ValidateBy,
  ValidateIf,
  ValidateNested,
} from 'class-validator';
import {z} from 'zod';

// Each decorator declares a DTO field once, for both validation and OpenAPI.

const MAX_EMAIL_LENGTH = 254;
const MAX_POSTGRES_INTEGER = 2_147_483_647;
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const MODERN_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const instantSchema = z.iso.datetime({offset: true}).regex(MODERN_YEAR_PATTERN);
const calendarDateSchema = z.iso.date().regex(MODERN_YEAR_PATTERN);

interface FieldOptions {
  isOptional?: boolean;
  isNullable?: boolean;
  isArray?: boolean;
  maxItems?: number;
  description?: string;
}

interface TextFieldOptions extends FieldOptions {
  minLength?: number;
  maxLength?: number;
  pattern?: RegExp;
  /** For values such as a Wi-Fi password, in which outer spaces are significant. */
  isVerbatim?: boolean;
}

interface IntegerFieldOptions extends FieldOptions {
  minimum?: number;
  maximum?: number;
}

function createField(
  options: FieldOptions,
  schema: ApiPropertyOptions,
  decorators: (PropertyDecorator | false)[],
): PropertyDecorator {
  const {
    isOptional = false,
    isNullable = false,
    isArray = false,
    maxItems,
    description,
  } = options;
  const allDecorators = [
    ApiProperty({
      ...schema,
      required: !isOptional,
      nullable: isNullable || undefined,
      isArray,
      maxItems,
      description,
    } as ApiPropertyOptions),
    ValidateIf(
      (_dto, value) =>
        !(isOptional && value === undefined) && !(isNullable && value === null),
    ),
    isArray && IsArray(),
    maxItems !== undefined && ArrayMaxSize(maxItems),
    ...decorators,
  ];
  return applyDecorators(
    ...allDecorators.filter(decorator => decorator !== false),
  );
}

function transformString(
  convert: (text: string) => unknown,
): PropertyDecorator {
  return Transform(({value}) =>
    typeof value === 'string' ? convert(value) : value,
  );
}

/** Counts UTF-16 code units, as the apps' text inputs do; class-validator's MaxLength counts fewer. */
function limitLength(maxLength: number, each?: boolean): PropertyDecorator {
  return ValidateBy(
    {
      name: 'maxLength',
      validator: {
        validate: value =>
          typeof value === 'string' && value.length <= maxLength,
      },
    },
    {each, message: `$property must have at most ${maxLength} characters`},
  );
}

export function TextField(options: TextFieldOptions = {}): PropertyDecorator {
  const {minLength, maxLength, pattern, isArray: each} = options;
  return createField(
    options,
    {type: String, minLength, maxLength, pattern: pattern?.source},
    [
      transformString(text => {
        const normalizedText = options.isVerbatim
          ? text
          : text.replace(/\r\n?/g, '\n').trim();
        return options.isNullable && normalizedText === ''
          ? null
          : normalizedText;
      }),
      IsString({each}),
      minLength !== undefined && MinLength(minLength, {each}),
      maxLength !== undefined && limitLength(maxLength, each),
      pattern !== undefined && Matches(pattern, {each}),
    ],
  );
}

export function EmailField(options: FieldOptions = {}): PropertyDecorator {
  return createField(
    options,
    {type: String, format: 'email', maxLength: MAX_EMAIL_LENGTH},
    [
      transformString(text => text.trim().toLowerCase()),
      // A quoted local part can hold separators that a mail header would read as further recipients.
      IsEmail({blacklisted_chars: '"'}),
    ],
  );
}

export function UuidField(options: FieldOptions = {}): PropertyDecorator {
  return createField(options, {type: String, format: 'uuid'}, [
    transformString(text => text.toLowerCase()),
    IsUUID('all', {each: options.isArray}),
  ]);
}

export function BooleanField(options: FieldOptions = {}): PropertyDecorator {
  return createField(options, {type: Boolean}, [IsBoolean()]);
}

export function IntegerField(
  options: IntegerFieldOptions = {},
): PropertyDecorator {
  const {minimum = 0, maximum = MAX_POSTGRES_INTEGER} = options;
  return createField(options, {type: 'integer', minimum, maximum}, [
    IsInt(),
    Min(minimum),
    Max(maximum),
  ]);
}

/** An ISO 8601 string in JSON, and a Date in the DTO. */
export function InstantField(options: FieldOptions = {}): PropertyDecorator {
  return createField(options, {type: String, format: 'date-time'}, [
    transformString(text =>
      instantSchema.safeParse(text).success ? new Date(text) : text,
    ),
    IsDate({message: '$property must be an ISO 8601 instant with an offset'}),
  ]);
}

export function CalendarDateField(
  options: FieldOptions = {},
): PropertyDecorator {
  return createField(options, {type: String, format: 'date'}, [
    ValidateBy(
      {
        name: 'isCalendarDate',
        validator: {
          validate: value => calendarDateSchema.safeParse(value).success,
        },
      },
      {message: '$property must be a date in the format YYYY-MM-DD'},
    ),
  ]);
}

export function TimeOfDayField(options: FieldOptions = {}): PropertyDecorator {
  return TextField({...options, pattern: TIME_OF_DAY_PATTERN});
}

export function TimeZoneField(options: FieldOptions = {}): PropertyDecorator {
  return applyDecorators(TextField(options), IsTimeZone());
}

export function EnumField(
  values: readonly string[],
  enumName: string,
  options: FieldOptions = {},
): PropertyDecorator {
  return createField(options, {enum: [...values], enumName}, [
    IsString({each: options.isArray}),
    IsIn(values, {each: options.isArray}),
  ]);
}

export function ObjectField(
  getDtoClass: () => Constructor,
  options: FieldOptions = {},
): PropertyDecorator {
  return createField(options, {type: getDtoClass()}, [
    Type(getDtoClass),
    IsObject({each: options.isArray}),
    ValidateNested(),
  ]);
}
