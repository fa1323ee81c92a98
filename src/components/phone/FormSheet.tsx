import {FormikProvider, type FormikValues} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ZodForm} from '../../hooks/phone/useZodForm';
import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface FormSheetProps<Values> {
  title: string;
  form: ZodForm<Values>;
  onClose(): void;
  /** The fields. */
  children: ReactNode;
}

export function FormSheet<Values extends FormikValues>({
  title,
  form,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const {t} = useTranslation('host');
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={form.formik.dirty}
      onClose={onClose}>
      <FormikProvider value={form.formik}>{children}</FormikProvider>
      {form.submitError && <Banner tone="error" message={form.submitError} />}
      <Button
        label={t('actions.save')}
        isLoading={form.formik.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
