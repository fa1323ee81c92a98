import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {PropertySummary} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {getPropertyStatus} from '../../../components/phone/statuses';
import {StatusChip} from '../../../components/StatusChip';
import {
  usePropertyTime,
  type PropertyTime,
} from '../../../hooks/phone/usePropertyTime';
import {
  openProperty,
  type PhoneNavigation,
} from '../../../navigation/PhoneRoutes';
import {
  getPropertyTitle,
  joinDetails,
} from '../../../services/phone/DisplayNames';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {HOUR_MS} from '../../../utils/timeUnits';

const COUNTDOWN_WINDOW_MS = 6 * HOUR_MS;

export function PropertyItem({
  property,
}: {
  property: PropertySummary;
}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const navigation = useNavigation<PhoneNavigation>();
  const time = usePropertyTime(property.timeZone);
  const status = getPropertyStatus(property, t);
  const deviceText = t('properties.deviceCount', {count: property.deviceCount});
  const checkoutText = property.nextCheckoutAt
    ? describeCheckout(property.nextCheckoutAt, time)
    : t('properties.noUpcomingStays');

  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={[
        getPropertyTitle(property),
        status.label,
        deviceText,
        checkoutText,
      ].join(', ')}
      onPress={() => openProperty(navigation, property.id)}>
      <View style={styles.item}>
        <View style={styles.titleLine}>
          <AppText
            size="subtitle"
            weight="semiBold"
            numberOfLines={2}
            style={styles.text}>
            {property.name}
          </AppText>
          <StatusChip {...status} />
        </View>
        <View style={styles.details}>
          {property.deviceCount > 0 && (
            <Detail icon="television" text={deviceText} />
          )}
          <Detail icon="clock-outline" text={checkoutText} />
        </View>
      </View>
    </TouchableRipple>
  );
}

function describeCheckout(checkoutAt: string, time: PropertyTime): string {
  const remainingMs = Date.parse(checkoutAt) - time.nowMs;
  return joinDetails([
    time.formatInstant(checkoutAt),
    time.zoneNote,
    remainingMs > 0 &&
      remainingMs < COUNTDOWN_WINDOW_MS &&
      time.formatDuration(remainingMs),
  ]);
}

function Detail({icon, text}: {icon: IconName; text: string}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} tone="neutral" />
      <AppText size="small" tone="neutral" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    item: {
      gap: spacing.sm,
      paddingVertical: spacing.md + 2,
      paddingHorizontal: spacing.lg,
    },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.lg,
      rowGap: spacing.xs,
    },
    detail: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm - 2,
      maxWidth: '100%',
    },
    text: {flexShrink: 1},
  });
