import {DateTime} from 'luxon';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {setLateCheckout, type Reservation} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {DateTimeField} from '../../../components/phone/DateTimeField';
import {Sheet} from '../../../components/phone/Sheet';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import type {PropertyTime} from '../../../hooks/phone/usePropertyTime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {LateCheckoutRemoval} from './LateCheckoutRemoval';

const SHORTCUT_HOURS = [1, 2, 3];

interface LateCheckoutSheetProps {
  stay: Reservation;
  time: PropertyTime;
  onClose(): void;
}

export function LateCheckoutSheet({
  stay,
  time,
  onClose,
}: LateCheckoutSheetProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const zone = time.format.timeZone;
  const departure = DateTime.fromISO(stay.departureAt, {zone});
  const [checkout, setCheckout] = useState(
    departure.plus({hours: SHORTCUT_HOURS[0]}),
  );
  const [isRemoving, setIsRemoving] = useState(false);
  const save = useCommand(async client => {
    const checkoutAt = checkout.toJSDate().toISOString();
    await setLateCheckout({client, path: {id: stay.id}, body: {checkoutAt}});
    showToast(
      t('lateCheckout.saved', {time: time.formatInlineInstant(checkoutAt)}),
    );
    onClose();
  });

  // A picker's value has Latin digits, whatever the phone's locale.
  const [date, timeOfDay] = checkout
    .toFormat('yyyy-MM-dd HH:mm', {locale: 'en'})
    .split(' ');
  const setWallClock = (newDate: string, newTime: string): void =>
    setCheckout(DateTime.fromISO(`${newDate}T${newTime}`, {zone}));

  // Not a nested dialog: iOS leaves a modal on screen when it closes together with one that it presents.
  if (isRemoving) {
    return (
      <Sheet title={t('lateCheckout.removeTitle')} onClose={onClose}>
        <LateCheckoutRemoval
          stay={stay}
          onRemoved={onClose}
          onCancel={() => setIsRemoving(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('lateCheckout.title')} onClose={onClose}>
      <AppText size="small" tone="neutral" style={styles.message}>
        {t('lateCheckout.message')}
      </AppText>
      <View style={styles.shortcuts}>
        {SHORTCUT_HOURS.map(hours => (
          <Button
            key={hours}
            label={t('lateCheckout.addHours', {hours})}
            variant={
              checkout.equals(departure.plus({hours}))
                ? 'selected'
                : 'secondary'
            }
            isCompact
            style={styles.shortcut}
            onPress={() => setCheckout(departure.plus({hours}))}
          />
        ))}
      </View>
      <DateTimeField
        mode="date"
        label={t('lateCheckout.date')}
        value={date}
        onChange={newDate => setWallClock(newDate, timeOfDay)}
      />
      <DateTimeField
        mode="time"
        label={t('lateCheckout.time')}
        hint={time.zoneNote ?? undefined}
        value={timeOfDay}
        onChange={newTime => setWallClock(date, newTime)}
      />
      {save.isError && (
        <Banner tone="error" message={getErrorMessage(save.error)} />
      )}
      <Button
        label={t('actions.save')}
        isLoading={save.isPending}
        onPress={() => save.mutate()}
      />
      {stay.hasLateCheckout && (
        <Button
          label={t('lateCheckout.remove')}
          variant="text"
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Sheet>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    message: {paddingHorizontal: spacing.xs},
    shortcuts: {flexDirection: 'row', gap: spacing.sm},
    shortcut: {flex: 1},
  });
