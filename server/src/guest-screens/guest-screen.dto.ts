import {ApiProperty, ApiSchema, PartialType} from '@nestjs/swagger';
import {
  BooleanField,
  EnumField,
  ObjectField,
  TextField,
  UuidField,
} from '../common/fields';
import {
  CLOCK_FORMATS,
  type ClockFormat,
  type Language,
  LANGUAGES,
} from '../common/locale';
import {WifiDto} from './wifi.dto';

@ApiSchema({name: 'GuestScreenApp'})
export class GuestScreenAppDto {
  @TextField()
  packageName!: string;

  @TextField()
  label!: string;

  @BooleanField({
    description:
      'False when any TV of the property keeps the data of this app at checkout.',
  })
  isCleared!: boolean;
}

@ApiSchema({name: 'GuestScreenPhoto'})
class GuestScreenPhotoDto {
  @UuidField()
  id!: string;

  @TextField()
  thumbnailDataUri!: string;
}

class GuestScreenSettingsDto {
  @EnumField(LANGUAGES, 'Language')
  language!: Language;

  @EnumField(CLOCK_FORMATS, 'ClockFormat')
  clockFormat!: ClockFormat;

  @ObjectField(() => WifiDto, {isNullable: true})
  wifi!: WifiDto | null;

  @TextField({isNullable: true, maxLength: 500})
  hostNote!: string | null;

  @TextField({isArray: true, maxItems: 500, minLength: 1, maxLength: 255})
  hiddenPackageNames!: string[];
}

@ApiSchema({name: 'GuestScreen'})
export class GuestScreenDto extends GuestScreenSettingsDto {
  @ObjectField(() => GuestScreenAppDto, {isArray: true})
  apps!: GuestScreenAppDto[];

  @ObjectField(() => GuestScreenPhotoDto, {isNullable: true})
  photo!: GuestScreenPhotoDto | null;
}

@ApiSchema({name: 'GuestScreenUpdate'})
export class GuestScreenUpdateDto extends PartialType(GuestScreenSettingsDto, {
  skipNullProperties: false,
}) {}

@ApiSchema({name: 'PhotoUpload'})
export class PhotoUploadDto {
  @ApiProperty({
    type: 'string',
    format: 'binary',
    description: 'JPEG, PNG, WebP or AVIF, up to 15 MB.',
  })
  photo!: Buffer;
}
