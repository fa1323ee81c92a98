import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {requestMagicLink} from '../../../api/generated';
import {zRequestMagicLinkBody} from '../../../api/generated/zod.gen';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {TextField} from '../../../components/phone/TextField';
import {useApiClient} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

interface EmailFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailForm({
  initialEmail,
  onSent,
}: EmailFormProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const client = useApiClient();
  const form = useZodForm({
    initialValues: {email: initialEmail},
    schema: zRequestMagicLinkBody,
    toRequest: ({email}) => ({email: email.trim()}),
    async onSubmit(body) {
      await requestMagicLink({client, body});
      onSent(body.email);
    },
  });

  return (
    <FormikProvider value={form.formik}>
      <View style={styles.form}>
        <TextField
          name="email"
          label={t('signIn.email')}
          icon="email"
          placeholder={t('signIn.emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        {form.submitError && <Banner tone="error" message={form.submitError} />}
        <Button
          label={t('signIn.send')}
          isLoading={form.formik.isSubmitting}
          onPress={form.submit}
        />
        <AppText size="small" tone="neutral" isCentered>
          {t('signIn.newHost')}
        </AppText>
      </View>
    </FormikProvider>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({form: {gap: spacing.lg}});
