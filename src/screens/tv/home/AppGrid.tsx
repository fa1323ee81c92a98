import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {AppBanner, BANNER_ASPECT_RATIO} from '../../../components/tv/AppBanner';
import {Focusable} from '../../../components/tv/Focusable';
import {FocusRing} from '../../../components/tv/FocusRing';
import {SCREEN_MARGIN_X_DP} from '../../../components/tv/tvConstants';
import {
  useTvInput,
  useTvRuntime,
  useTvState,
} from '../../../hooks/tv/TvContext';
import {useCenteredScroll} from '../../../hooks/tv/useCenteredScroll';
import {useCommand} from '../../../hooks/tv/useCommand';
import type {LaunchableApp} from '../../../native/tv/AppLauncher';
import type {Theme} from '../../../themes/Theme';
import {useStyles, useTheme} from '../../../themes/ThemeContext';

const VISIBLE_COLUMN_COUNT = 5;
const LEADING_COLUMN_COUNT = 2;
const TILE_WIDTH_DP = 160;
const TILE_GAP_DP = 16;
const GRID_HEIGHT_DP = (2 * TILE_WIDTH_DP) / BANNER_ASPECT_RATIO + TILE_GAP_DP;
/** Padding for the focus ring, which a ScrollView would clip. */
const FOCUS_PADDING_DP = 12;

/** Two rows that scroll sideways, so that Check out is two presses away with any number of apps. */
export const AppGrid = memo(function AppGridView({
  hasPreferredFocus,
}: {
  hasPreferredFocus: boolean;
}): ReactElement {
  const {t} = useTranslation('tv');
  const {FocusGuide} = useTvInput();
  const runtime = useTvRuntime();
  const apps = useTvState(state => state.apps);
  const runCommand = useCommand();
  const {radii} = useTheme();
  const styles = useStyles(createStyles);
  const {scrollViewRef, scrollToIndex} = useCenteredScroll(
    'x',
    TILE_WIDTH_DP + TILE_GAP_DP,
    LEADING_COLUMN_COUNT,
  );

  function launchApp({packageName, label}: LaunchableApp): void {
    runCommand(
      () => runtime.launchApp(packageName),
      t('apps.launchFailed', {label}),
    );
  }

  if (apps.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <IconBadge name="television" size={52} />
        <AppText size="subtitle" weight="semiBold">
          {t('apps.empty.title')}
        </AppText>
        <AppText tone="neutral">{t('apps.empty.message')}</AppText>
      </Card>
    );
  }
  return (
    <FocusGuide autoFocus trapFocusLeft trapFocusRight style={styles.grid}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={false}
        scrollsChildToFocus={false}
        showsHorizontalScrollIndicator={false}>
        <View style={styles.rows}>
          {splitIntoRows(apps).map((rowApps, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {rowApps.map((app, columnIndex) => (
                <Focusable
                  key={app.packageName}
                  label={app.label}
                  hasPreferredFocus={hasPreferredFocus && app === apps[0]}
                  onFocus={() => scrollToIndex(columnIndex)}
                  onPress={() => launchApp(app)}>
                  {isFocused => (
                    <>
                      <AppBanner
                        app={app}
                        widthDp={TILE_WIDTH_DP}
                        radius={radii.md}
                        hasLabel
                      />
                      {isFocused && <FocusRing radius={radii.md} />}
                    </>
                  )}
                </Focusable>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </FocusGuide>
  );
});

/** The first ten apps fill the visible rows in reading order; the others add columns. */
function splitIntoRows(apps: LaunchableApp[]): LaunchableApp[][] {
  const isInTopRow = (index: number): boolean =>
    index < 2 * VISIBLE_COLUMN_COUNT
      ? index < VISIBLE_COLUMN_COUNT
      : index % 2 === 0;
  return [
    apps.filter((_, index) => isInTopRow(index)),
    apps.filter((_, index) => !isInTopRow(index)),
  ];
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    grid: {
      height: GRID_HEIGHT_DP + 2 * FOCUS_PADDING_DP,
      marginHorizontal: -SCREEN_MARGIN_X_DP,
    },
    rows: {
      gap: TILE_GAP_DP,
      paddingHorizontal: SCREEN_MARGIN_X_DP,
      paddingVertical: FOCUS_PADDING_DP,
    },
    row: {flexDirection: 'row', gap: TILE_GAP_DP},
    emptyCard: {
      height: GRID_HEIGHT_DP,
      marginVertical: FOCUS_PADDING_DP,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
  });
