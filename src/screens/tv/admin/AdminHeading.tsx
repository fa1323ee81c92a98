import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {StatusChip} from '../../../components/StatusChip';
import {useTvState} from '../../../hooks/tv/TvContext';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

export function AdminHeading(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const {nowMs, formatDayAndTime} = useTvTime();
  const property = useTvState(state => state.property);
  const stay = useTvState(state => state.stay);
  const {deviceState, missingRights} = useTvState(state => state.admin);
  const stateText = stay
    ? t('admin.occupiedUntil', {
        time: formatDayAndTime(stay.checkoutAtMs, nowMs),
      })
    : t(`admin.deviceStates.${deviceState}`);

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          size="heading"
          weight="bold"
          numberOfLines={1}
          style={styles.title}>
          {property?.name ?? t('admin.unlinked')}
        </AppText>
        {missingRights.length > 0 && (
          <StatusChip
            isLarge
            icon="alert"
            tone="warning"
            label={t('admin.setupIncomplete')}
          />
        )}
      </View>
      <AppText tone="neutral" numberOfLines={1}>
        {[property?.roomLabel, stateText].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    title: {flex: 1},
  });
