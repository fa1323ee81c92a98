import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  createConnection,
  type ConnectionInput,
  type FeedProperty,
  type Provider,
} from '../../../api/generated';
import {zConnectionInput} from '../../../api/generated/zod.gen';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm, type ZodForm} from '../../../hooks/phone/useZodForm';
import type {PhoneScreenProps} from '../../../navigation/PhoneRoutes';
import {
  createEmptyCredential,
  credentialSchema,
  SOURCE_READ_TIMEOUT_MS,
  type Credential,
} from './credentialForm';

export interface ConnectionFormValues {
  credential: Credential;
  property: FeedProperty;
}

const EMPTY_FEED_PROPERTY: FeedProperty = {
  name: '',
  timeZone: '',
  defaultCheckInTime: '15:00',
  defaultCheckoutTime: '11:00',
};

export function useConnectionForm(
  provider: Provider,
): ZodForm<ConnectionFormValues> {
  const {t} = useTranslation('setup');
  const navigation =
    useNavigation<PhoneScreenProps<'AddConnection'>['navigation']>();
  const showToast = useToast();
  const save = useCommand((client, body: ConnectionInput) =>
    createConnection({client, body, timeout: SOURCE_READ_TIMEOUT_MS}),
  );

  return useZodForm({
    initialValues: {
      credential: createEmptyCredential(provider),
      property: EMPTY_FEED_PROPERTY,
    },
    schema: zConnectionInput.extend({credential: credentialSchema}),
    toRequest: ({credential, property}) => ({
      provider: provider.id,
      credential,
      property: provider.requiresProperty
        ? {
            ...property,
            name: property.name.trim(),
            timeZone: property.timeZone || undefined,
          }
        : undefined,
    }),
    async onSubmit(request) {
      const {data: connection} = await save.mutateAsync(request);
      showToast(t('addConnection.saved', {name: connection.name}));
      // The host may have left during a slow first sync.
      if (!navigation.isFocused()) {
        return;
      }
      if (connection.webhookUrl) {
        // Pasting the webhook URL is the next step.
        navigation.replace('ConnectionDetail', {connectionId: connection.id});
      } else {
        navigation.goBack();
      }
    },
  });
}
