import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {StatusChip} from '../../../components/StatusChip';
import type {UnclearedItemsView} from '../../../stores/TvViewState';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

const MAX_NAMED_APP_COUNT = 6;

/** Names what may still be signed in, in place of "Room ready" (rule 16). */
export function PartialResult({
  items,
}: {
  items: UnclearedItemsView;
}): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const unnamedCount = items.appLabels.length - MAX_NAMED_APP_COUNT;
  const labels = [
    ...(items.hasAccounts ? [t('progress.accounts')] : []),
    ...items.appLabels.slice(0, MAX_NAMED_APP_COUNT),
    ...(unnamedCount > 0 ? [t('partial.moreApps', {count: unnamedCount})] : []),
  ];
  return (
    <>
      <IconBadge name="alert" tone="warning" size={64} hasHalo />
      <AppText role="heading" size="display" weight="extraBold" isCentered>
        {t('partial.title')}
      </AppText>
      <AppText tone="neutral" isCentered>
        {t('partial.message')}
      </AppText>
      <View style={styles.chips}>
        {labels.map((label, index) => (
          <StatusChip
            key={index}
            isLarge
            icon="alert-circle"
            tone="warning"
            label={label}
          />
        ))}
      </View>
      <AppText size="small" tone="neutral" isCentered>
        {t('partial.nextStep')}
      </AppText>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    chips: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.sm,
    },
  });
