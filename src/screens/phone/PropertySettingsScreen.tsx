import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  updateProperty,
  type PropertyDetail,
  type PropertyUpdate,
} from '../../api/generated';
import {zPropertyUpdate} from '../../api/generated/zod.gen';
import {Banner} from '../../components/phone/Banner';
import {FormScreen} from '../../components/phone/FormScreen';
import {PropertyTimeFields} from '../../components/phone/PropertyTimeFields';
import {QueryScreen} from '../../components/phone/QueryScreen';
import {TextField} from '../../components/phone/TextField';
import {useCloseScreen} from '../../hooks/phone/useCloseScreen';
import {useCommand} from '../../hooks/phone/useCommand';
import {useToast} from '../../hooks/phone/usePhoneRuntime';
import {useProperty} from '../../hooks/phone/usePropertyQueries';
import {useZodForm} from '../../hooks/phone/useZodForm';
import type {PhoneScreenProps} from '../../navigation/PhoneRoutes';
import {getPropertyTitle} from '../../services/phone/DisplayNames';

const FEED_PROVIDER_ID = 'ical';

export function PropertySettingsScreen({
  route,
}: PhoneScreenProps<'PropertySettings'>): ReactElement {
  const {t} = useTranslation('host');
  const query = useProperty(route.params.propertyId);
  return (
    <QueryScreen title={t('property.settings')} query={query}>
      {property => <PropertySettingsForm property={property} />}
    </QueryScreen>
  );
}

function PropertySettingsForm({
  property,
}: {
  property: PropertyDetail;
}): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  // A booking system names its own properties.
  const isRenamable = property.connection.provider === FEED_PROVIDER_ID;
  const save = useCommand((client, body: PropertyUpdate) =>
    updateProperty({client, path: {id: property.id}, body}),
  );
  const form = useZodForm({
    initialValues: {
      name: property.name,
      timeZone: property.timeZone ?? '',
      defaultCheckInTime: property.defaultCheckInTime,
      defaultCheckoutTime: property.defaultCheckoutTime,
    },
    schema: zPropertyUpdate.required({timeZone: true}),
    toRequest: values => ({
      ...values,
      name: isRenamable ? values.name.trim() : undefined,
      timeZone: values.timeZone || undefined,
    }),
    async onSubmit(request) {
      await save.mutateAsync(request);
      showToast(t('property.saved'));
      closeScreen();
    },
  });

  return (
    <FormScreen
      title={t('host:property.settings')}
      subtitle={getPropertyTitle(property)}
      form={form}>
      {isRenamable && (
        <TextField
          name="name"
          label={t('property.name')}
          autoCapitalize="words"
        />
      )}
      <PropertyTimeFields />
      {!isRenamable && (
        <Banner
          tone="neutral"
          message={t('property.overridesSource', {
            provider: property.connection.providerName,
          })}
        />
      )}
    </FormScreen>
  );
}
