import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  replaceCredential,
  type Connection,
  type CredentialInput,
  type Provider,
} from '../../../api/generated';
import {zCredentialInput} from '../../../api/generated/zod.gen';
import {FormSheet} from '../../../components/phone/FormSheet';
import {
  NotFoundState,
  QueryPlaceholder,
} from '../../../components/phone/QueryContent';
import {Sheet} from '../../../components/phone/Sheet';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useProviders} from '../../../hooks/phone/useConnectionQueries';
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
  connection: Connection;
  onClose(): void;
}

export function ReplaceCredentialSheet(
  props: ReplaceCredentialSheetProps,
): ReactElement {
  const providers = useProviders();
  const provider = providers.data?.find(
    ({id}) => id === props.connection.provider,
  );
  if (!provider) {
    return (
      <Sheet title={props.title} onClose={props.onClose}>
        {providers.data ? (
          <NotFoundState />
        ) : (
          <QueryPlaceholder query={providers} />
        )}
      </Sheet>
    );
  }
  return <CredentialFormSheet {...props} provider={provider} />;
}

function CredentialFormSheet({
  title,
  connection,
  provider,
  onClose,
}: ReplaceCredentialSheetProps & {provider: Provider}): ReactElement {
  const {t} = useTranslation('setup');
  const showToast = useToast();
  const save = useCommand((client, body: CredentialInput) =>
    replaceCredential({
      client,
      path: {id: connection.id},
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
