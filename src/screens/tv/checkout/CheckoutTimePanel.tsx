import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OptionList} from '../../../components/tv/OptionList';
import {SidePanel} from '../../../components/tv/SidePanel';
import {useTvRuntime} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {StayView} from '../../../stores/TvViewState';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {DAY_MS} from '../../../utils/timeUnits';
import type {CheckoutDay} from './checkoutTimes';

interface CheckoutTimePanelProps {
  stay: StayView;
  /** Never empty. */
  days: CheckoutDay[];
  onClose(): void;
}

/** Days on the left and their times on the right, so that any day of a long stay is one column away. */
export function CheckoutTimePanel({
  stay,
  days,
  onClose,
}: CheckoutTimePanelProps): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const runCommand = useCommand();
  const styles = useStyles(createStyles);
  const {nowMs, formatTime, formatRelativeDay, formatDuration} = useTvTime();
  const [selectedMs, setSelectedMs] = useState(stay.checkoutAtMs);
  const dayIndex = Math.max(
    0,
    days.filter(({startMs}) => startMs <= selectedMs).length - 1,
  );
  const day = days[dayIndex];
  // The current checkout, or its time of day on another day.
  const preferredIndex = Math.max(
    0,
    day.timesMs.findIndex(
      timeMs => (stay.checkoutAtMs - timeMs) % DAY_MS === 0,
    ),
  );

  function describeTime(timeMs: number): string | undefined {
    if (timeMs === stay.departureAtMs) {
      return t('checkOut.bookingTime');
    }
    if (timeMs === stay.checkoutAtMs) {
      return t('checkOut.currentTime');
    }
    return timeMs - nowMs < DAY_MS
      ? t('checkOut.timeUntil', {duration: formatDuration(timeMs - nowMs)})
      : undefined;
  }

  return (
    <SidePanel
      title={t('checkOut.setTime')}
      message={t('checkOut.timeListMessage')}
      widthDp={568}>
      <View style={styles.columns}>
        <OptionList
          style={styles.days}
          trapsFocus
          initialIndex={dayIndex}
          options={days.map(({startMs}) => ({
            id: startMs,
            role: 'radio',
            label: formatRelativeDay(startMs, nowMs),
            isChecked: startMs === day.startMs,
            onPress: () => setSelectedMs(startMs),
          }))}
        />
        <OptionList
          key={day.startMs}
          style={styles.times}
          trapsFocus
          initialIndex={preferredIndex}
          options={day.timesMs.map((timeMs, index) => ({
            id: timeMs,
            label: formatTime(timeMs),
            detail: describeTime(timeMs),
            hasPreferredFocus: index === preferredIndex,
            onPress: () =>
              runCommand(() =>
                runtime.scheduleCheckout(timeMs).finally(onClose),
              ),
          }))}
        />
      </View>
    </SidePanel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    columns: {flex: 1, flexDirection: 'row', gap: spacing.lg},
    days: {width: 196},
    times: {flex: 1},
  });
