import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {Focusable} from '../../../components/tv/Focusable';
import {getFocusColors} from '../../../components/tv/focusColors';
import {useTheme} from '../../../themes/ThemeContext';

const KEY_SIZE_DP = 58;
const KEY_GAP_DP = 14;
const CENTER_DIGIT = '5';

interface PinKeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  onClose(): void;
}

export function PinKeypad({
  onDigit,
  onDelete,
  onClose,
}: PinKeypadProps): ReactElement {
  const {t} = useTranslation('tv');
  const renderDigit = (digit: string): ReactElement => (
    <PinKey key={digit} label={digit} onPress={() => onDigit(digit)} />
  );
  return (
    <View style={styles.keypad}>
      {['123', '456', '789'].map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <PinKey label={t('close')} icon="close" onPress={onClose} />
        {renderDigit('0')}
        <PinKey
          label={t('pin.delete')}
          icon="backspace-outline"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

interface PinKeyProps {
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
  onPress(): void;
}

function PinKey({label, icon, onPress}: PinKeyProps): ReactElement {
  const theme = useTheme();
  return (
    <Focusable
      label={label}
      hasPreferredFocus={label === CENTER_DIGIT}
      focusScale={1.12}
      onPress={onPress}>
      {isFocused => {
        const {fill, text} = getFocusColors(theme, isFocused);
        return (
          <View style={[styles.key, {backgroundColor: fill}]}>
            {icon ? (
              <Icon name={icon} size={22} color={text} />
            ) : (
              <AppText size="title" weight="semiBold" style={{color: text}}>
                {label}
              </AppText>
            )}
          </View>
        );
      }}
    </Focusable>
  );
}

const styles = StyleSheet.create({
  keypad: {gap: KEY_GAP_DP},
  row: {flexDirection: 'row', gap: KEY_GAP_DP},
  key: {
    width: KEY_SIZE_DP,
    height: KEY_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KEY_SIZE_DP / 2,
  },
});
