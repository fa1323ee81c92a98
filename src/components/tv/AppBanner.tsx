import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {LaunchableApp} from '../../native/tv/AppLauncher';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

export const BANNER_ASPECT_RATIO = 16 / 9;

interface AppBannerProps {
  app: LaunchableApp;
  widthDp: number;
  radius: number;
  /** Whether the fallback shows the app's label. */
  hasLabel?: boolean;
}

/** The app's own banner. Without one, or when it fails to load, its icon and label. */
export function AppBanner({
  app,
  widthDp,
  radius,
  hasLabel = false,
}: AppBannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const {bannerUri, iconUri, label} = app;
  const size = {width: widthDp, height: widthDp / BANNER_ASPECT_RATIO};
  const iconSize = Math.round(size.height * (hasLabel ? 0.42 : 0.7));

  return (
    <View aria-hidden style={[styles.banner, size, {borderRadius: radius}]}>
      {bannerUri !== null && bannerUri !== failedUri ? (
        <Image
          source={{uri: bannerUri}}
          style={size}
          onError={() => setFailedUri(bannerUri)}
        />
      ) : (
        <>
          {iconUri === null ? (
            <Icon name="television-play" size={iconSize} tone="accent" />
          ) : (
            <Image
              source={{uri: iconUri}}
              style={{width: iconSize, height: iconSize}}
            />
          )}
          {hasLabel && (
            <AppText
              size="small"
              weight="semiBold"
              numberOfLines={1}
              style={styles.label}>
              {label}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    banner: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      backgroundColor: colors.surface.raised,
    },
    label: {maxWidth: '100%', paddingHorizontal: spacing.md},
  });
