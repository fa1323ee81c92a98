import {FormikProvider, type FormikValues} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ZodForm} from '../../hooks/phone/useZodForm';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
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

/** A sheet with a form and a Save button. It asks before it discards changes. */
export function FormSheet<Values extends FormikValues>({
  title,
  form,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {dirty, isSubmitting} = form.formik;
  const hasUnsavedChanges = dirty && !isSubmitting;

  // A step of this sheet rather than a dialog, so that only one native modal is open.
  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet title={t('unsaved.title')} onClose={keepEditing}>
        <AppText tone="neutral" style={styles.message}>
          {t('unsaved.message')}
        </AppText>
        <Button
          label={t('unsaved.discard')}
          variant="danger"
          onPress={onClose}
        />
        <Button
          label={t('unsaved.keepEditing')}
          variant="secondary"
          onPress={keepEditing}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={
        hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose
      }>
      <FormikProvider value={form.formik}>{children}</FormikProvider>
      {form.submitError && <Banner tone="error" message={form.submitError} />}
      <Button
        label={t('actions.save')}
        isLoading={isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    message: {paddingHorizontal: spacing.xs},
  });
