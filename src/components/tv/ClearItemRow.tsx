import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {ClearStatus} from '../../api/generated';
import type {LaunchableApp} from '../../native/tv/AppLauncher';
import type {ClearItemView} from '../../stores/TvViewState';
import type {Theme, Tone} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {AppBanner} from './AppBanner';

export const CLEAR_ROW_PITCH_DP = 42;
const ROW_MARGIN_DP = 1;
const THUMBNAIL_WIDTH_DP = 48;
const STATUS_ICON_SIZE_DP = 20;

/** A status without an icon shows a spinner. */
const STATUS_STYLES: Record<
  ClearStatus | 'retrying',
  {tone: Tone; icon?: IconName}
> = {
  pending: {tone: 'neutral', icon: 'circle-outline'},
  clearing: {tone: 'accent'},
  retrying: {tone: 'warning'},
  done: {tone: 'success', icon: 'check-circle'},
  failed: {tone: 'error', icon: 'alert-circle'},
};

interface ClearItemRowProps {
  item: ClearItemView;
  label: string;
  /** Undefined in the accounts row. */
  app?: LaunchableApp;
}

export function ClearItemRow({
  item,
  label,
  app,
}: ClearItemRowProps): ReactElement {
  const {t} = useTranslation('tv');
  const {colors, radii} = useTheme();
  const styles = useStyles(createStyles);
  const status = item.isRetrying ? 'retrying' : item.status;
  const {tone, icon} = STATUS_STYLES[status];
  const statusText = t(
    `progress.${app ? 'appStatus' : 'accountStatus'}.${status}`,
  );

  return (
    <View
      role="listitem"
      aria-label={`${label}: ${statusText}`}
      style={[styles.row, !icon && styles.activeRow]}>
      <View style={styles.thumbnail}>
        {app ? (
          <AppBanner app={app} widthDp={THUMBNAIL_WIDTH_DP} radius={radii.sm} />
        ) : (
          <Icon name="account-off" size={22} />
        )}
      </View>
      <AppText weight="semiBold" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <AppText size="small" weight="medium" tone={tone}>
        {statusText}
      </AppText>
      {icon ? (
        <Icon name={icon} size={STATUS_ICON_SIZE_DP} tone={tone} />
      ) : (
        <ActivityIndicator
          aria-hidden
          size={STATUS_ICON_SIZE_DP}
          color={colors.tones[tone].text}
        />
      )}
    </View>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      height: CLEAR_ROW_PITCH_DP - 2 * ROW_MARGIN_DP,
      marginVertical: ROW_MARGIN_DP,
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
    },
    activeRow: {backgroundColor: colors.surface.card},
    thumbnail: {width: THUMBNAIL_WIDTH_DP, alignItems: 'center'},
    label: {flex: 1},
  });
