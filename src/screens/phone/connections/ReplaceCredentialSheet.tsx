import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  replaceCredential,
  type CredentialInput,
  type Provider,
} from '../../../api/generated';
import {zCredentialInput} from '../../../api/generated/zod.gen';
import {FormSheet} from '../../../components/phone/FormSheet';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import {CredentialFields} from './CredentialFields';
import {
  createEmptyCredential,
  credentialSchema,
  SOURCE_READ_TIMEOUT_MS,
} from './credentialForm';

interface ReplaceCredentialSheetProps {
  title: string;
  connectionId: string;
  provider: Provider;
  onClose(): void;
}

export function ReplaceCredentialSheet({
  title,
  connectionId,
  provider,
  onClose,
}: ReplaceCredentialSheetProps): ReactElement {
  const {t} = useTranslation('setup');
  const showToast = useToast();
  const save = useCommand((client, body: CredentialInput) =>
    replaceCredential({
      client,
      path: {id: connectionId},
      body,
      timeout: SOURCE_READ_TIMEOUT_MS,
    }),
  );
  const form = useZodForm({
    initialValues: {credential: createEmptyCredential(provider)},
    schema: zCredentialInput.extend({credential: credentialSchema}),
    toRequest: values => values,
    async onSubmit(request) {
      await save.mutateAsync(request);
      showToast(t('replace.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <CredentialFields provider={provider} />
    </FormSheet>
  );
}
