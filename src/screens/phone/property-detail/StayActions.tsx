import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Reservation} from '../../../api/generated';
import {Button, type ButtonProps} from '../../../components/phone/Button';
import type {PhoneNavigation} from '../../../navigation/PhoneRoutes';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {LateCheckoutSheet} from './LateCheckoutSheet';
import type {PropertySectionProps} from './PropertySectionProps';
import {SignOutDialog} from './SignOutDialog';

/** An overlay keeps the stay that the host saw, so a live update cannot point it at the next guest. */
type StayOverlay =
  | {type: 'signOut'; stay: Reservation | null}
  | {type: 'lateCheckout'; stay: Reservation};

export function StayActions({
  property,
  time,
}: PropertySectionProps): ReactElement | null {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const navigation = useNavigation<PhoneNavigation>();
  const [overlay, setOverlay] = useState<StayOverlay | null>(null);
  const stay = property.currentStay;

  const actions: ButtonProps[] = [];
  if (stay) {
    actions.push({
      label: t('lateCheckout.title'),
      icon: 'clock-plus-outline',
      onPress: () => setOverlay({type: 'lateCheckout', stay}),
    });
  }
  if (property.devices.some(device => device.guestMode)) {
    actions.push({
      label: t('signOutNow.action'),
      icon: 'logout',
      onPress: () => setOverlay({type: 'signOut', stay}),
    });
  }
  if (stay?.isManual) {
    actions.push({
      label: t('stay.edit'),
      icon: 'pencil-outline',
      onPress: () =>
        navigation.navigate('ManualStay', {
          propertyId: property.id,
          reservationId: stay.id,
        }),
    });
  }
  if (actions.length === 0 && !overlay) {
    return null;
  }

  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          isCompact
          style={styles.action}
        />
      ))}
      {overlay?.type === 'signOut' && (
        <SignOutDialog
          property={property}
          stay={overlay.stay}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay?.type === 'lateCheckout' && (
        <LateCheckoutSheet
          stay={overlay.stay}
          time={time}
          onClose={() => setOverlay(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    action: {flexGrow: 1, maxWidth: '100%'},
  });
