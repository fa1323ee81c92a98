import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {ShowToastContext} from '../../hooks/tv/useCommand';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {IconBadge} from '../IconBadge';
import {SCREEN_MARGIN_X_DP, SCREEN_MARGIN_Y_DP} from './tvConstants';

const TOAST_DURATION_MS = 6_000;

/** Shows the failure of a command over its children, without taking the focus. */
export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles(createStyles);
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{message: string} | null>(null);
  const showToast = useCallback((message: string) => setToast({message}), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <View role="alert" aria-live="assertive" style={styles.toast}>
          <IconBadge name="alert-circle" tone="error" size={32} />
          <AppText weight="medium" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ShowToastContext>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      // It covers the whole header.
      top: SCREEN_MARGIN_Y_DP - spacing.md,
      left: SCREEN_MARGIN_X_DP - spacing.md,
      right: SCREEN_MARGIN_X_DP - spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.sm,
      paddingRight: spacing.xl,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.tones.error.border,
      backgroundColor: colors.surface.overlay,
    },
    message: {flexShrink: 1},
  });
