import {ApiSchema} from '@nestjs/swagger';
import {
  EnumField,
  InstantField,
  ObjectField,
  TextField,
  UuidField,
} from '../common/fields';
import type {MissingRight} from './device.entity';
import {
  AdminPinField,
  MissingRightsField,
  RoomLabelField,
} from './device-fields';

/** Eight letters or digits, with any spaces or hyphens between them. */
const TYPED_CODE_PATTERN = /^[\s-]*([A-Za-z0-9][\s-]*){8}$/;
const MAX_TYPED_CODE_LENGTH = 32;
const CLEARING_MOMENTS = ['now', 'atCheckout', 'beforeNextStay'] as const;

class TypedCodeDto {
  @TextField({maxLength: MAX_TYPED_CODE_LENGTH, pattern: TYPED_CODE_PATTERN})
  code!: string;
}

@ApiSchema({name: 'LinkPreviewRequest'})
export class LinkPreviewRequestDto extends TypedCodeDto {
  @UuidField({isOptional: true})
  propertyId?: string;
}

@ApiSchema({name: 'LinkRequest'})
export class LinkRequestDto extends TypedCodeDto {
  @UuidField()
  propertyId!: string;

  @RoomLabelField()
  roomLabel?: string | null;

  @AdminPinField()
  adminPin!: string;
}

@ApiSchema({
  name: 'Clearing',
  description: "When a TV's present sign-ins will be cleared.",
})
export class ClearingDto {
  @EnumField(CLEARING_MOMENTS, 'ClearingMoment')
  when!: (typeof CLEARING_MOMENTS)[number];

  @InstantField({isNullable: true})
  at!: Date | null;
}

@ApiSchema({name: 'LinkPreview'})
export class LinkPreviewDto {
  @TextField()
  code!: string;

  @TextField()
  model!: string;

  @MissingRightsField()
  missingRights!: MissingRight[];

  @TextField({isNullable: true})
  linkedPropertyName!: string | null;

  @ObjectField(() => ClearingDto, {
    isNullable: true,
    description: 'Null without a propertyId.',
  })
  clearing!: ClearingDto | null;
}
