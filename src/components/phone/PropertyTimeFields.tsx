import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from './Columns';
import {FormDateTimeField} from './FormDateTimeField';
import {Note} from './Note';
import {TimeZoneField} from './TimeZoneField';

/** A property's time zone, check-in time and checkout time. `namePrefix` is their path in the form's values. */
export function PropertyTimeFields({
  namePrefix = '',
}: {
  namePrefix?: string;
}): ReactElement {
  const {t} = useTranslation('setup');
  return (
    <>
      <TimeZoneField name={`${namePrefix}timeZone`} />
      <Columns>
        <FormDateTimeField
          name={`${namePrefix}defaultCheckInTime`}
          mode="time"
          label={t('property.checkInTime')}
        />
        <FormDateTimeField
          name={`${namePrefix}defaultCheckoutTime`}
          mode="time"
          label={t('property.checkoutTime')}
        />
      </Columns>
      <Note text={t('property.timesHint')} />
    </>
  );
}
