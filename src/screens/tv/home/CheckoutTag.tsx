import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../../components/StatusChip';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {StayView} from '../../../stores/TvViewState';

export function CheckoutTag({stay}: {stay: StayView}): ReactElement {
  const {t} = useTranslation('tv');
  const {nowMs, formatDayAndTime, formatRemainingTime} = useTvTime();
  const label = t(stay.isBooked ? 'home.checkoutTag' : 'home.signOutTag', {
    time: formatDayAndTime(stay.checkoutAtMs, nowMs),
    remaining: formatRemainingTime(stay.checkoutAtMs - nowMs),
  });
  return (
    <StatusChip isLarge icon="clock-outline" tone="warning" label={label} />
  );
}
