import {ApiSchema} from '@nestjs/swagger';
import {CalendarDateField, TextField, TimeOfDayField} from '../common/fields';

const MAX_GUEST_NAME_LENGTH = 40;

@ApiSchema({
  name: 'ManualStayInput',
  description: "Dates and times are in the property's time zone.",
})
export class ManualStayInputDto {
  @TextField({
    isOptional: true,
    isNullable: true,
    maxLength: MAX_GUEST_NAME_LENGTH,
  })
  guestFirstName?: string | null;

  @CalendarDateField()
  arrivalDate!: string;

  @TimeOfDayField()
  arrivalTime!: string;

  @CalendarDateField()
  departureDate!: string;

  @TimeOfDayField()
  departureTime!: string;
}
