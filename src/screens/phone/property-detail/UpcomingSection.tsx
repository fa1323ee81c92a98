import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Reservation} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import type {PropertyTime} from '../../../hooks/phone/usePropertyTime';
import type {PhoneNavigation} from '../../../navigation/PhoneRoutes';
import {preventLineBreaks} from '../../../services/phone/DisplayNames';
import {toLocalDateTime} from '../../../utils/timeFormat';
import type {PropertySectionProps} from './PropertySectionProps';

export function UpcomingSection({
  property,
  time,
}: PropertySectionProps): ReactElement {
  const {t} = useTranslation('host');
  const navigation = useNavigation<PhoneNavigation>();
  const openManualStay = (reservationId?: string): void =>
    navigation.navigate('ManualStay', {propertyId: property.id, reservationId});

  return (
    <Section title={t('property.upcoming')}>
      {property.upcomingStays.map(stay => (
        <ListRow
          key={stay.id}
          leading={<CalendarDay instant={stay.arrivalAt} time={time} />}
          title={stay.guestFirstName ?? t('stay.guest')}
          subtitle={formatPeriod(stay, time)}
          status={
            stay.isManual
              ? {label: t('stay.manual'), icon: 'pencil', tone: 'neutral'}
              : undefined
          }
          onPress={stay.isManual ? () => openManualStay(stay.id) : undefined}
        />
      ))}
      <ListRow
        icon="plus"
        tone="accent"
        title={t('property.addStay')}
        subtitle={t('property.addStayHint')}
        onPress={() => openManualStay()}
      />
    </Section>
  );
}

/** A long period wraps only at its dash. */
function formatPeriod(stay: Reservation, time: PropertyTime): string {
  return [stay.arrivalAt, stay.checkoutAt]
    .map(instant => preventLineBreaks(time.formatInstant(instant)))
    .join(' – ');
}

function CalendarDay({
  instant,
  time,
}: {
  instant: string;
  time: PropertyTime;
}): ReactElement {
  const day = toLocalDateTime(Date.parse(instant), time.format);
  return (
    <View style={styles.day}>
      <AppText size="caption" tone="neutral">
        {day.toLocaleString({month: 'short'})}
      </AppText>
      <AppText size="subtitle" weight="bold">
        {day.day}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({day: {alignItems: 'center', minWidth: 40}});
