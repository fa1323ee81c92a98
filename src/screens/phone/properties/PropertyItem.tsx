import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertySummary} from '../../../api/generated';
import {getPropertyStatus} from '../../../components/phone/statuses';
import {
  SummaryItem,
  type SummaryDetail,
} from '../../../components/phone/SummaryItem';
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
import {HOUR_MS} from '../../../utils/timeUnits';

const COUNTDOWN_WINDOW_MS = 6 * HOUR_MS;

export function PropertyItem({
  property,
}: {
  property: PropertySummary;
}): ReactElement {
  const {t} = useTranslation('host');
  const navigation = useNavigation<PhoneNavigation>();
  const time = usePropertyTime(property.timeZone);

  const details: SummaryDetail[] = [];
  if (property.deviceCount > 0) {
    details.push({
      icon: 'television',
      text: t('properties.deviceCount', {count: property.deviceCount}),
    });
  }
  if (property.nextCheckoutAt) {
    details.push(...describeCheckout(property.nextCheckoutAt, time));
  } else {
    details.push({
      icon: 'clock-outline',
      text: t('properties.noUpcomingStays'),
    });
  }

  return (
    <SummaryItem
      title={property.name}
      fullTitle={getPropertyTitle(property)}
      status={getPropertyStatus(property, t)}
      details={details}
      onPress={() => openProperty(navigation, property.id)}
    />
  );
}

function describeCheckout(
  checkoutAt: string,
  time: PropertyTime,
): SummaryDetail[] {
  const checkout: SummaryDetail = {
    icon: 'clock-outline',
    text: joinDetails([time.formatInstant(checkoutAt), time.zoneNote]),
  };
  const remainingMs = Date.parse(checkoutAt) - time.nowMs;
  return remainingMs > 0 && remainingMs < COUNTDOWN_WINDOW_MS
    ? [checkout, {icon: 'timer-sand', text: time.formatDuration(remainingMs)}]
    : [checkout];
}
