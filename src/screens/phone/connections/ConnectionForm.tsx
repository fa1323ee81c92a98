import {setNestedObjectValues} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import type {Provider} from '../../../api/generated';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {Columns} from '../../../components/phone/Columns';
import {DiscardChangesDialog} from '../../../components/phone/DiscardChangesDialog';
import {FormScreen} from '../../../components/phone/FormScreen';
import {Note} from '../../../components/phone/Note';
import {PropertyTimeFields} from '../../../components/phone/PropertyTimeFields';
import {SelectField} from '../../../components/phone/SelectField';
import {TextField} from '../../../components/phone/TextField';
import type {ZodForm} from '../../../hooks/phone/useZodForm';
import {CredentialFields} from './CredentialFields';
import {credentialSchema} from './credentialForm';
import {
  useConnectionForm,
  type ConnectionFormValues,
} from './useConnectionForm';
import {useConnectionTest} from './useConnectionTest';

interface ConnectionFormProps {
  provider: Provider;
  onChangeProvider(): void;
}

export function ConnectionForm({
  provider,
  onChangeProvider,
}: ConnectionFormProps): ReactElement {
  const {t} = useTranslation('setup');
  const form = useConnectionForm(provider);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <FormScreen
      title={t('addConnection.title')}
      exit="close"
      form={form}
      footer={<ConnectionFormFooter provider={provider} form={form} />}>
      <SelectField
        label={t('link.connection')}
        valueLabel={provider.name}
        icon="pencil-outline"
        onPress={
          form.formik.dirty
            ? () => setIsConfirmingDiscard(true)
            : onChangeProvider
        }
      />
      <CredentialFields provider={provider} />
      {provider.requiresProperty && (
        <>
          <TextField
            name="property.name"
            label={t('property.name')}
            autoCapitalize="words"
          />
          <PropertyTimeFields namePrefix="property." />
        </>
      )}
      <Banner
        tone="neutral"
        icon="shield-lock-outline"
        message={t('addConnection.privacy')}
      />
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          onDiscard={onChangeProvider}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </FormScreen>
  );
}

function ConnectionFormFooter({
  provider,
  form,
}: {
  provider: Provider;
  form: ZodForm<ConnectionFormValues>;
}): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const {values, touched, isSubmitting, setTouched} = form.formik;
  const test = useConnectionTest(provider.id, values.credential);

  // A test needs only the credential, so the other fields stay unmarked.
  function startTest(): void {
    void setTouched({
      ...touched,
      credential: setNestedObjectValues(values.credential, true),
    });
    if (credentialSchema.safeParse(values.credential).success) {
      Keyboard.dismiss();
      test.start();
    }
  }

  function saveConnection(): void {
    Keyboard.dismiss();
    test.reset();
    form.submit();
  }

  return (
    <>
      {test.isPending || isSubmitting ? (
        <Note text={t('addConnection.reading')} />
      ) : (
        <>
          {test.notice && <Banner {...test.notice} />}
          {!test.hasStarted && form.submitError && (
            <Banner tone="error" message={form.submitError} />
          )}
        </>
      )}
      <Columns>
        <Button
          label={t('addConnection.test')}
          variant="secondary"
          isLoading={test.isPending}
          isDisabled={isSubmitting}
          style={styles.button}
          onPress={startTest}
        />
        <Button
          label={t('host:actions.save')}
          isLoading={isSubmitting}
          isDisabled={test.isPending}
          style={styles.button}
          onPress={saveConnection}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
