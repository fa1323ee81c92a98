import {useTranslation} from 'react-i18next';
import {
  updateGuestScreen,
  type GuestScreen,
  type GuestScreenUpdate,
  type Wifi,
} from '../../../api/generated';
import {zGuestScreenUpdate} from '../../../api/generated/zod.gen';
import {useCloseScreen} from '../../../hooks/phone/useCloseScreen';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm, type ZodForm} from '../../../hooks/phone/useZodForm';

interface GuestScreenFormValues extends Pick<
  GuestScreen,
  'language' | 'clockFormat' | 'hiddenPackageNames'
> {
  wifi: {ssid: string; password: string; isOpen: boolean};
  hostNote: string;
}

export function useGuestScreenForm(
  propertyId: string,
  {wifi, hostNote, language, clockFormat, hiddenPackageNames}: GuestScreen,
): ZodForm<GuestScreenFormValues> {
  const {t} = useTranslation('setup');
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const save = useCommand((client, body: GuestScreenUpdate) =>
    updateGuestScreen({client, path: {id: propertyId}, body}),
  );

  return useZodForm({
    initialValues: {
      wifi: {
        ssid: wifi?.ssid ?? '',
        password: wifi?.password ?? '',
        isOpen: wifi?.password === null,
      },
      hostNote: hostNote ?? '',
      language,
      clockFormat,
      hiddenPackageNames,
    },
    schema: zGuestScreenUpdate.refine(
      request => request.wifi?.password !== '',
      {path: ['wifi', 'password'], error: t('wifi.passwordRequired')},
    ),
    toRequest: values => ({
      ...values,
      wifi: toWifi(values.wifi),
      hostNote: values.hostNote.trim() || null,
    }),
    async onSubmit(request) {
      await save.mutateAsync(request);
      showToast(t('guestScreen.saved'));
      closeScreen();
    },
  });
}

/** The password is not trimmed, because its spaces are significant. */
function toWifi({
  ssid,
  password,
  isOpen,
}: GuestScreenFormValues['wifi']): Wifi | null {
  const wifi = {ssid: ssid.trim(), password: isOpen ? null : password};
  return wifi.ssid || wifi.password ? wifi : null;
}
