import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDependencies} from '../../hooks/phone/usePhoneRuntime';
import {
  ADMIN_PIN_LENGTH,
  generateAdminPin,
} from '../../services/phone/AdminPin';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

const FIELD_NAME = 'adminPin';

/** The formik field `adminPin`, with a button that generates another PIN. */
export function PinField({hint}: {hint: string}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const {getRandomBytes} = useDependencies();
  const {setFieldValue} = useFormikContext();
  return (
    <TextField
      name={FIELD_NAME}
      label={t('fields.adminPin')}
      hint={hint}
      inputMode="numeric"
      autoComplete="off"
      maxLength={ADMIN_PIN_LENGTH}
      selectTextOnFocus
      style={styles.digits}
      trailing={
        <IconButton
          icon="autorenew"
          label={t('fields.generatePin')}
          tone="neutral"
          onPress={() =>
            setFieldValue(FIELD_NAME, generateAdminPin(getRandomBytes))
          }
        />
      }
    />
  );
}

const createStyles = ({fonts, fontSizes, spacing}: Theme) =>
  StyleSheet.create({
    digits: {
      fontFamily: fonts.bold,
      fontSize: fontSizes.subtitle,
      letterSpacing: spacing.sm,
    },
  });
