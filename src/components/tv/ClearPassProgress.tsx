import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useCenteredScroll} from '../../hooks/tv/useCenteredScroll';
import type {ClearItemView, ClearPassView} from '../../stores/TvViewState';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {CLEAR_ROW_PITCH_DP, ClearItemRow} from './ClearItemRow';
import {ProgressRing} from './ProgressRing';

const VISIBLE_ROW_COUNT = 8;
const LEADING_ROW_COUNT = 3;

interface ClearPassProgressProps {
  pass: ClearPassView;
  title: string;
  message: string;
  /** Below the message. */
  children?: ReactNode;
}

/** A real or simulated clear pass. A long list follows the apps that are being cleared. */
export function ClearPassProgress({
  pass,
  title,
  message,
  children,
}: ClearPassProgressProps): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const {scrollViewRef, scrollToIndex} = useCenteredScroll(
    'y',
    CLEAR_ROW_PITCH_DP,
    LEADING_ROW_COUNT,
  );
  const {apps, accounts} = pass;
  const items = accounts ? [...apps, accounts] : apps;
  const firstOpenIndex = apps.findIndex(app => !isSettled(app));
  const activeIndex = firstOpenIndex === -1 ? apps.length : firstOpenIndex;

  useEffect(() => scrollToIndex(activeIndex), [activeIndex, scrollToIndex]);

  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <ProgressRing
          doneCount={items.filter(item => item.status === 'done').length}
          totalCount={items.length}
        />
        <AppText
          role="heading"
          size="display"
          weight="extraBold"
          style={styles.title}>
          {title}
        </AppText>
        <AppText tone="neutral">{message}</AppText>
        {children}
      </View>
      <Card role="list" style={styles.card}>
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={false}
          showsVerticalScrollIndicator={false}
          style={styles.apps}
          onContentSizeChange={() => scrollToIndex(activeIndex, false)}>
          {apps.map(app => (
            <ClearItemRow
              key={app.packageName}
              item={app}
              app={app}
              label={app.label}
            />
          ))}
        </ScrollView>
        {accounts && apps.length > 0 && <View style={styles.divider} />}
        {accounts && (
          <ClearItemRow item={accounts} label={t('progress.accounts')} />
        )}
      </Card>
    </View>
  );
}

function isSettled({status}: ClearItemView): boolean {
  return status === 'done' || status === 'failed';
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxl,
    },
    summary: {flex: 1, alignItems: 'flex-start', gap: spacing.sm},
    title: {marginTop: spacing.md},
    card: {width: 472, padding: spacing.md},
    apps: {maxHeight: VISIBLE_ROW_COUNT * CLEAR_ROW_PITCH_DP},
    divider: {
      height: 1,
      marginVertical: spacing.xs,
      marginHorizontal: spacing.md,
      backgroundColor: colors.ui.divider,
    },
  });
