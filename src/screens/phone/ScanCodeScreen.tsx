import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/phone/Screen';
import type {PhoneScreenProps} from '../../navigation/PhoneRoutes';
import {CodeScanner} from './link-tv/CodeScanner';

export function ScanCodeScreen({
  route,
  navigation,
}: PhoneScreenProps<'ScanCode'>): ReactElement {
  const {t} = useTranslation('setup');
  // A link from the system camera can cover this screen, whose own camera must then stop.
  const isFocused = useIsFocused();
  return (
    <Screen
      title={t('scan.title')}
      subtitle={t('scan.instructions')}
      exit="close">
      {isFocused && (
        <CodeScanner
          onDeviceFound={({code}) =>
            navigation.replace('LinkTv', {
              code,
              propertyId: route.params?.propertyId,
            })
          }
        />
      )}
    </Screen>
  );
}
