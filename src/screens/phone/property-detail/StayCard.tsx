import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Reservation} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StatusChip} from '../../../components/StatusChip';
import type {PropertyTime} from '../../../hooks/phone/usePropertyTime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {HOUR_MS} from '../../../utils/timeUnits';
import type {PropertySectionProps} from './PropertySectionProps';
import {StayActions} from './StayActions';

const COUNTDOWN_WINDOW_MS = 48 * HOUR_MS;
const CHECKOUT_SOON_MS = 3 * HOUR_MS;

export function StayCard({property, time}: PropertySectionProps): ReactElement {
  const styles = useStyles(createStyles);
  const stay = property.currentStay;
  return (
    <Card style={[styles.card, stay && styles.occupiedCard]}>
      <View style={styles.texts}>
        {stay ? (
          <CurrentStay stay={stay} time={time} />
        ) : (
          <Vacancy property={property} time={time} />
        )}
      </View>
      <StayActions property={property} time={time} />
    </Card>
  );
}

function CurrentStay({
  stay,
  time,
}: {
  stay: Reservation;
  time: PropertyTime;
}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const remainingMs = Date.parse(stay.checkoutAt) - time.nowMs;
  const isBeforeDeparture =
    Date.parse(stay.checkoutAt) < Date.parse(stay.departureAt);
  return (
    <>
      <View style={styles.captionLine}>
        <AppText size="small" weight="medium" tone="accent">
          {t('stay.current')}
        </AppText>
        {remainingMs < COUNTDOWN_WINDOW_MS && (
          <StatusChip
            icon="clock-outline"
            tone={remainingMs < CHECKOUT_SOON_MS ? 'warning' : 'neutral'}
            label={time.formatRemainingTime(remainingMs)}
          />
        )}
      </View>
      <AppText size="title" weight="bold">
        {stay.guestFirstName ?? t('stay.guest')}
      </AppText>
      <AppText>
        {t('stay.checkout', {time: time.formatInlineInstant(stay.checkoutAt)})}
      </AppText>
      {(isBeforeDeparture || stay.hasLateCheckout) && (
        <AppText size="small" tone="neutral">
          {isBeforeDeparture
            ? t('stay.guestChoseEarlier', {
                time: time.formatInlineInstant(stay.departureAt),
              })
            : t('stay.hasLateCheckout')}
        </AppText>
      )}
    </>
  );
}

function Vacancy({property, time}: PropertySectionProps): ReactElement {
  const {t} = useTranslation('host');
  const nextStay = property.upcomingStays.at(0);
  return (
    <>
      <AppText size="title" weight="bold">
        {t('stay.vacant')}
      </AppText>
      <AppText tone="neutral">
        {nextStay
          ? t('stay.nextArrival', {
              time: time.formatInlineInstant(nextStay.arrivalAt),
            })
          : t('properties.noUpcomingStays')}
      </AppText>
    </>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    card: {gap: spacing.lg, padding: spacing.lg},
    occupiedCard: {
      backgroundColor: colors.tones.accent.fill,
      borderColor: colors.tones.accent.border,
    },
    texts: {gap: 2},
    captionLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
  });
