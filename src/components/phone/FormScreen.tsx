import {FormikProvider, type FormikValues} from 'formik';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/phone/useIsOnline';
import type {ZodForm} from '../../hooks/phone/useZodForm';
import {AppText} from '../AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {Screen} from './Screen';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';

interface FormScreenProps<Values> extends Omit<
  ComponentProps<typeof Screen>,
  'onRefresh'
> {
  form: ZodForm<Values>;
}

/** A screen of formik fields. The default footer is the failed save's error and a Save button. */
export function FormScreen<Values extends FormikValues>({
  form,
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const isOnline = useIsOnline();
  const {submitCount, isValid, isSubmitting} = form.formik;
  const defaultFooter = (
    <>
      {form.submitError && <Banner tone="error" message={form.submitError} />}
      <Button
        label={t('host:actions.save')}
        isLoading={isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <FormikProvider value={form.formik}>
      <Screen
        {...screenProps}
        footer={
          <>
            {/* The invalid field may be scrolled out of view. */}
            {submitCount > 0 && !isValid && (
              <AppText size="small" tone="error" isCentered>
                {t('form.invalid')}
              </AppText>
            )}
            {footer ?? defaultFooter}
          </>
        }>
        {!isOnline && (
          <Banner tone="neutral" icon="wifi-off" message={t('form.offline')} />
        )}
        {children}
      </Screen>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormikProvider>
  );
}
