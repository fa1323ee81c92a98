import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../../themes/ThemeContext';
import {useIsOnline} from './useIsOnline';

/** Pull to refresh. Only a pull shows the spinner, never a live update. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // Offline, the refetch waits for the network.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.text.secondary}
      colors={[colors.tones.accent.text]}
      progressBackgroundColor={colors.surface.overlay}
    />
  );
}
