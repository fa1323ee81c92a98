import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getGuestScreen, type GuestScreen} from '../../api/generated';
import {zGuestScreenUpdate} from '../../api/generated/zod.gen';
import {FormScreen} from '../../components/phone/FormScreen';
import {GroupTitle} from '../../components/phone/GroupTitle';
import {QueryScreen} from '../../components/phone/QueryScreen';
import {TextField} from '../../components/phone/TextField';
import {useApiClient} from '../../hooks/phone/usePhoneRuntime';
import {useProperty} from '../../hooks/phone/usePropertyQueries';
import type {PhoneScreenProps} from '../../navigation/PhoneRoutes';
import {getPropertyTitle} from '../../services/phone/DisplayNames';
import {queryKeys} from '../../services/phone/QueryKeys';
import {AppSwitches} from './guest-screen/AppSwitches';
import {LocaleFields} from './guest-screen/LocaleFields';
import {PhotoCard} from './guest-screen/PhotoCard';
import {useGuestScreenForm} from './guest-screen/useGuestScreenForm';
import {WifiFields} from './guest-screen/WifiFields';

export function GuestScreenSettingsScreen({
  route,
}: PhoneScreenProps<'GuestScreenSettings'>): ReactElement {
  const {t} = useTranslation('host');
  const client = useApiClient();
  const {propertyId} = route.params;
  const query = useQuery({
    queryKey: queryKeys.guestScreen(propertyId),
    // The form reads its values once, so it must not start from an earlier visit's copy.
    gcTime: 0,
    queryFn: async () =>
      (await getGuestScreen({client, path: {id: propertyId}})).data,
  });
  return (
    <QueryScreen title={t('property.guestScreen')} query={query}>
      {guestScreen => (
        <GuestScreenForm propertyId={propertyId} guestScreen={guestScreen} />
      )}
    </QueryScreen>
  );
}

function GuestScreenForm({
  propertyId,
  guestScreen,
}: {
  propertyId: string;
  guestScreen: GuestScreen;
}): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const property = useProperty(propertyId).data;
  const form = useGuestScreenForm(propertyId, guestScreen);
  return (
    <FormScreen
      title={t('host:property.guestScreen')}
      subtitle={property && getPropertyTitle(property)}
      form={form}>
      <PhotoCard propertyId={propertyId} photo={guestScreen.photo} />
      <GroupTitle title={t('wifi.title')} description={t('wifi.description')} />
      <WifiFields />
      <GroupTitle title={t('guestScreen.welcome')} />
      <TextField
        name="hostNote"
        label={t('guestScreen.note')}
        hint={t('guestScreen.noteHint')}
        placeholder={t('guestScreen.noteExample')}
        multiline
        counterLimit={
          zGuestScreenUpdate.shape.hostNote.unwrap().unwrap().maxLength!
        }
      />
      <LocaleFields />
      <GroupTitle title={t('apps.title')} description={t('apps.description')} />
      <AppSwitches apps={guestScreen.apps} />
    </FormScreen>
  );
}
