import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PropertyOverview} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

/** `overview` is undefined until it loads; the tiles keep their size meanwhile. */
export function OverviewTiles({
  overview,
}: {
  overview: PropertyOverview | undefined;
}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tiles}>
      <Tile
        label={t('properties.leavingToday')}
        value={overview?.leavingTodayCount}
      />
      <Tile
        label={t('properties.devicesOnline')}
        value={
          overview && `${overview.onlineDeviceCount}/${overview.deviceCount}`
        }
      />
      <Tile
        label={t('properties.toCheck')}
        value={overview?.problemCount}
        isWarning={Boolean(overview?.problemCount)}
      />
    </View>
  );
}

interface TileProps {
  label: string;
  value: string | number | undefined;
  isWarning?: boolean;
}

function Tile({
  label,
  value = '–',
  isWarning = false,
}: TileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isWarning && styles.warningTile]}>
      <AppText
        size="title"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        tone={isWarning ? 'warning' : undefined}>
        {value}
      </AppText>
      <AppText size="caption" tone="neutral">
        {label}
      </AppText>
    </Card>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    tiles: {flexDirection: 'row', gap: spacing.sm},
    tile: {flex: 1, gap: 2, padding: spacing.md, paddingRight: spacing.xs},
    warningTile: {
      backgroundColor: colors.tones.warning.fill,
      borderColor: colors.tones.warning.border,
    },
  });
