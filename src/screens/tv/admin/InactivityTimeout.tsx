import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTvInput} from '../../../hooks/tv/TvContext';
import {useTvNavigation} from '../../../navigation/tvRoutes';
import {MINUTE_MS} from '../../../utils/timeUnits';

export const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns to Home after two minutes without input, so that a guest never finds Admin open. */
export function InactivityTimeout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {remoteControl} = useTvInput();
  const navigation = useTvNavigation();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => navigation.popToTop(),
      INACTIVITY_TIMEOUT_MS,
    );
  }, [navigation]);

  useEffect(() => {
    restartTimer();
    const unsubscribe = remoteControl.subscribeToKeys(restartTimer);
    return () => {
      unsubscribe();
      clearTimeout(timerRef.current);
    };
  }, [remoteControl, restartTimer]);

  // A dialog's keys go to its own window, but its focus events bubble through the React tree.
  return (
    <View style={styles.screen} onFocus={restartTimer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
