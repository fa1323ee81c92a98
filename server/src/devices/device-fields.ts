import {EnumField, TextField} from '../common/fields';
import {MISSING_RIGHTS} from './device.entity';

const MAX_ROOM_LABEL_LENGTH = 40;
const MAX_APP_VERSION_LENGTH = 64;
const MAX_PACKAGE_NAME_LENGTH = 255;
const MAX_APP_LABEL_LENGTH = 1000;
const ADMIN_PIN_PATTERN = /^[0-9]{4}$/;

export const MAX_APP_COUNT = 1000;

export function RoomLabelField(): PropertyDecorator {
  return TextField({
    isOptional: true,
    isNullable: true,
    maxLength: MAX_ROOM_LABEL_LENGTH,
  });
}

export function AdminPinField(
  options: {isOptional?: boolean} = {},
): PropertyDecorator {
  return TextField({...options, pattern: ADMIN_PIN_PATTERN});
}

export function AppVersionField(): PropertyDecorator {
  return TextField({minLength: 1, maxLength: MAX_APP_VERSION_LENGTH});
}

export function PackageNameField(): PropertyDecorator {
  return TextField({minLength: 1, maxLength: MAX_PACKAGE_NAME_LENGTH});
}

export function AppLabelField(): PropertyDecorator {
  return TextField({maxLength: MAX_APP_LABEL_LENGTH});
}

export function MissingRightsField(): PropertyDecorator {
  return EnumField(MISSING_RIGHTS, 'MissingRight', {
    isArray: true,
    maxItems: MISSING_RIGHTS.length,
  });
}
