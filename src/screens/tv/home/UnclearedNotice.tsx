import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useTvState} from '../../../hooks/tv/TvContext';
import type {UnclearedItemsView} from '../../../stores/TvViewState';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

/** Says why an app is missing from the grid, and that an earlier account remains (rule 16). */
export function UnclearedNotice(): ReactElement | null {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const items = useTvState(state => state.unclearedItems);
  if (items === null) {
    return null;
  }

  function describeItems({
    appLabels,
    hasAccounts,
    isUnverified,
  }: UnclearedItemsView): string {
    if (isUnverified) {
      const accountLabels = hasAccounts ? [t('progress.accounts')] : [];
      const labels = [...accountLabels, ...appLabels].join(', ');
      return t('home.possibleSignIns', {labels});
    }
    const sentences = [
      hasAccounts && t('home.unclearedAccounts'),
      appLabels.length > 0 &&
        t('home.unclearedApps', {labels: appLabels.join(', ')}),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  return (
    <View style={styles.notice}>
      <Icon name="alert" size={16} tone="warning" />
      <AppText
        size="small"
        tone="warning"
        numberOfLines={1}
        style={styles.text}>
        {describeItems(items)}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    notice: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    text: {flex: 1},
  });
