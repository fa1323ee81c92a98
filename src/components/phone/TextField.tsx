import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Field} from './Field';
import {IconButton} from './IconButton';
import {TextBox, type TextBoxProps} from './TextBox';

export interface TextFieldProps extends Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'onBlur' | 'hasError'
> {
  /** The formik field. */
  name: string;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is an error and is not cut, so a paste loses nothing. */
  counterLimit?: number;
  /** Masks the text, with a button that reveals it. */
  isSecret?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  counterLimit,
  isSecret = false,
  trailing,
  ...boxProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const [{value = ''}, {touched, error}, {setValue, setTouched}] = useField<
    string | undefined
  >(name);
  const [isRevealed, setIsRevealed] = useState(false);
  const isOverLimit = value.length > (counterLimit ?? Infinity);
  const visibleError = touched || isOverLimit ? error : undefined;

  return (
    <Field label={label} hint={hint} error={visibleError}>
      <TextBox
        accessibilityLabel={label}
        secureTextEntry={isSecret && !isRevealed}
        {...(isSecret && {autoCapitalize: 'none', autoCorrect: false})}
        {...boxProps}
        value={value}
        onChangeText={setValue}
        // An empty field shows its error on submit, not on blur.
        onBlur={() => value !== '' && setTouched(true)}
        hasError={visibleError !== undefined}
        trailing={
          <>
            {counterLimit !== undefined && (
              <AppText
                size="caption"
                tone={isOverLimit ? 'error' : 'neutral'}
                style={[
                  styles.counter,
                  boxProps.multiline && styles.multilineCounter,
                ]}>
                {`${value.length}/${counterLimit}`}
              </AppText>
            )}
            {isSecret && (
              <IconButton
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={t(
                  isRevealed ? 'fields.hideSecret' : 'fields.showSecret',
                  {label},
                )}
                tone="neutral"
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
            {trailing}
          </>
        }
      />
    </Field>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    counter: {paddingRight: spacing.md},
    multilineCounter: {position: 'absolute', right: 0, bottom: spacing.sm},
  });
