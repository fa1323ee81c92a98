import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createManualStay,
  updateManualStay,
  type ManualStayInput,
  type PropertyDetail,
  type Reservation,
} from '../../../api/generated';
import {zManualStayInput} from '../../../api/generated/zod.gen';
import {IconBadge} from '../../../components/IconBadge';
import {Button} from '../../../components/phone/Button';
import {Columns} from '../../../components/phone/Columns';
import {DateTimeField} from '../../../components/phone/DateTimeField';
import {FormDateTimeField} from '../../../components/phone/FormDateTimeField';
import {FormScreen} from '../../../components/phone/FormScreen';
import {ListRow} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import {TextField} from '../../../components/phone/TextField';
import {useCloseScreen} from '../../../hooks/phone/useCloseScreen';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {usePropertyTime} from '../../../hooks/phone/usePropertyTime';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import {
  getPropertyTitle,
  joinDetails,
} from '../../../services/phone/DisplayNames';
import {CancelStayDialog} from './CancelStayDialog';
import {
  countNights,
  createStayValues,
  getStayValues,
  isDepartureAfterArrival,
  moveArrivalDate,
} from './stayValues';

const MIN_DATE_FIELD_WIDTH_DP = 156;

interface ManualStayFormProps {
  title: string;
  property: PropertyDetail;
  /** Null adds a stay. */
  stay: Reservation | null;
}

export function ManualStayForm({
  title,
  property,
  stay,
}: ManualStayFormProps): ReactElement {
  const {t} = useTranslation('setup');
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const time = usePropertyTime(property.timeZone);
  const {timeZone} = time.format;
  const [isCancelling, setIsCancelling] = useState(false);
  const save = useCommand((client, body: ManualStayInput) =>
    stay
      ? updateManualStay({client, path: {id: stay.id}, body})
      : createManualStay({client, path: {id: property.id}, body}),
  );
  const form = useZodForm({
    initialValues: stay
      ? getStayValues(stay, timeZone)
      : createStayValues(property, timeZone, time.nowMs),
    schema: zManualStayInput.refine(isDepartureAfterArrival, {
      path: ['departureDate'],
      error: t('errors.departureBeforeArrival'),
    }),
    toRequest: values => ({
      ...values,
      guestFirstName: values.guestFirstName.trim() || null,
    }),
    async onSubmit(request) {
      await save.mutateAsync(request);
      showToast(t(stay ? 'stay.saved' : 'stay.added'));
      closeScreen();
    },
  });
  const {values, setValues} = form.formik;
  const nightCount = countNights(values);

  return (
    <FormScreen
      title={title}
      subtitle={joinDetails([getPropertyTitle(property), time.zoneNote])}
      exit="close"
      form={{
        ...form,
        hasUnsavedChanges: form.hasUnsavedChanges && !isCancelling,
      }}>
      <TextField
        name="guestFirstName"
        label={t('stay.guestName')}
        hint={t('stay.guestNameHint')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Columns minWidthDp={MIN_DATE_FIELD_WIDTH_DP}>
        <DateTimeField
          mode="date"
          label={t('stay.arrivalDate')}
          value={values.arrivalDate}
          onChange={date => setValues(moveArrivalDate(values, date))}
        />
        <FormDateTimeField
          name="arrivalTime"
          mode="time"
          label={t('property.checkInTime')}
        />
      </Columns>
      <Columns minWidthDp={MIN_DATE_FIELD_WIDTH_DP}>
        <FormDateTimeField
          name="departureDate"
          mode="date"
          label={t('stay.departureDate')}
        />
        <FormDateTimeField
          name="departureTime"
          mode="time"
          label={t('property.checkoutTime')}
        />
      </Columns>
      {isDepartureAfterArrival(values) && (
        <Section>
          <ListRow
            leading={<IconBadge name="weather-night" />}
            title={
              nightCount > 0
                ? t('counts.nights', {count: nightCount})
                : t('stay.sameDay')
            }
            subtitle={t('stay.explanation')}
          />
        </Section>
      )}
      {stay && (
        <Button
          label={t('stay.cancel')}
          icon="calendar-remove-outline"
          variant="danger"
          onPress={() => setIsCancelling(true)}
        />
      )}
      {stay && isCancelling && (
        <CancelStayDialog
          property={property}
          stay={stay}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </FormScreen>
  );
}
