import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {usePhoneRuntime} from '../../hooks/phone/usePhoneRuntime';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

/** An error is unexpected and has two sentences, so it takes longer to notice and read. */
const DURATION_MS_BY_TONE = {success: 4_000, error: 10_000};
/** Clears the tab bar and a screen's main button. */
const TOAST_BOTTOM_DP = 84;

export function ToastHost(): ReactElement | null {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {toast, hideToast} = useStore(usePhoneRuntime().toastStore);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    toast && (
      <View style={[styles.host, {bottom: insets.bottom + TOAST_BOTTOM_DP}]}>
        <Animated.View
          entering={FadeInDown}
          role="status"
          style={[styles.toast, toast.tone === 'error' && styles.errorToast]}>
          <Icon
            name={toast.tone === 'error' ? 'alert-circle' : 'check-circle'}
            tone={toast.tone}
          />
          <AppText size="small" weight="medium" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      </View>
    )
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surface.overlay,
      borderColor: colors.tones.neutral.border,
      borderWidth: 1,
      borderRadius: spacing.xl,
      boxShadow: `0 6px 24px -8px ${colors.surface.scrim}`,
    },
    errorToast: {borderColor: colors.tones.error.text},
    message: {flexShrink: 1},
  });
