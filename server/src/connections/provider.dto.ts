import {ApiSchema} from '@nestjs/swagger';
import type {
  ConnectionKind,
  CredentialField,
  ProviderDescription,
} from '../booking-sources/booking-source.types';
import {
  BooleanField,
  EnumField,
  ObjectField,
  TextField,
} from '../common/fields';
import {type Language, LANGUAGES} from '../common/locale';

export const CONNECTION_KINDS: ConnectionKind[] = [
  'his',
  'channelManager',
  'calendarFeed',
];

const FIELD_TYPES: CredentialField['type'][] = ['text', 'secret', 'url'];

export class ProviderQueryDto {
  @EnumField(LANGUAGES, 'Language', {isOptional: true})
  language: Language = 'en';
}

@ApiSchema({name: 'ProviderField'})
class ProviderFieldDto {
  @TextField()
  name!: string;

  @TextField()
  label!: string;

  @TextField()
  hint!: string;

  @EnumField(FIELD_TYPES, 'ProviderFieldType')
  type!: CredentialField['type'];
}

@ApiSchema({name: 'Provider'})
class ProviderDto {
  @TextField()
  id!: string;

  @EnumField(CONNECTION_KINDS, 'ConnectionKind')
  kind!: ConnectionKind;

  @TextField()
  name!: string;

  @TextField()
  credentialHelp!: string;

  @ObjectField(() => ProviderFieldDto, {isArray: true})
  fields!: ProviderFieldDto[];

  @BooleanField()
  requiresProperty!: boolean;

  @TextField({isNullable: true})
  webhookHelp!: string | null;
}

@ApiSchema({name: 'ProviderList'})
export class ProviderListDto {
  @ObjectField(() => ProviderDto, {isArray: true})
  items!: ProviderDto[];
}

export function toProviderDto(
  provider: ProviderDescription,
  language: Language,
): ProviderDto {
  return {
    id: provider.id,
    kind: provider.kind,
    name: provider.name[language],
    credentialHelp: provider.credentialHelp[language],
    fields: provider.fields.map(({name, type, label, hint}) => ({
      name,
      type,
      label: label[language],
      hint: hint[language],
    })),
    requiresProperty: provider.requiresProperty,
    webhookHelp: provider.webhookHelp?.[language] ?? null,
  };
}
