import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {TvButton} from '../../../components/tv/TvButton';
import {useTvRuntime, useTvState} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {useCountdown} from '../../../hooks/tv/useCountdown';
import {useTvNavigation} from '../../../navigation/tvRoutes';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {InactivityTimeout} from './InactivityTimeout';
import {PinKeypad} from './PinKeypad';
import {PIN_LENGTH, PinPrompt} from './PinPrompt';

export function AdminPinScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const navigation = useTvNavigation();
  const lockCountdown = useCountdown(
    useTvState(state => state.admin.pinLockedUntilMs),
  );
  return (
    <InactivityTimeout>
      {lockCountdown === null ? (
        <PinEntry />
      ) : (
        <View style={styles.lockout}>
          <IconBadge name="lock-clock" tone="error" size={72} hasHalo />
          <AppText role="heading" size="heading" weight="bold">
            {t('pin.lockedTitle')}
          </AppText>
          <AppText tone="neutral" style={styles.countdown}>
            {t('pin.lockedMessage', {countdown: lockCountdown})}
          </AppText>
          <TvButton
            label={t('close')}
            hasPreferredFocus
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
    </InactivityTimeout>
  );
}

function PinEntry(): ReactElement {
  const styles = useStyles(createStyles);
  const runtime = useTvRuntime();
  const navigation = useTvNavigation();
  const runCommand = useCommand();
  const [digits, setDigits] = useState('');
  const [remainingAttemptCount, setRemainingAttemptCount] = useState<
    number | null
  >(null);

  async function submitPin(pin: string): Promise<void> {
    const result = await runtime.verifyPin(pin).finally(() => setDigits(''));
    if (result.status === 'rejected') {
      setRemainingAttemptCount(result.remainingAttemptCount);
    } else if (result.status === 'accepted' && navigation.isFocused()) {
      navigation.replace('Admin');
    }
  }

  function appendDigit(digit: string): void {
    const pin = (digits + digit).slice(0, PIN_LENGTH);
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      runCommand(() => submitPin(pin));
    }
  }

  return (
    <View style={styles.entry}>
      <PinPrompt
        digitCount={digits.length}
        remainingAttemptCount={remainingAttemptCount}
      />
      <PinKeypad
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        onClose={() => navigation.goBack()}
      />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    entry: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxxl,
    },
    lockout: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
    },
    countdown: {marginBottom: spacing.md, fontVariant: ['tabular-nums']},
  });
