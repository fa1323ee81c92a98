import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  describeConnection,
  describeLastRun,
} from '../../../components/phone/deviceTexts';
import {ListRow} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import {getDeviceStatus} from '../../../components/phone/statuses';
import type {PhoneNavigation} from '../../../navigation/PhoneRoutes';
import {getDeviceName, joinDetails} from '../../../services/phone/DisplayNames';
import type {PropertySectionProps} from './PropertySectionProps';

export function DeviceSection({
  property,
  time,
}: PropertySectionProps): ReactElement {
  const {t} = useTranslation('host');
  const navigation = useNavigation<PhoneNavigation>();
  const {id: propertyId, devices} = property;
  return (
    <Section title={t('property.devices')}>
      {devices.map(device => (
        <ListRow
          key={device.id}
          icon="television"
          title={getDeviceName(device)}
          subtitle={joinDetails([
            !(device.isOnline && device.lastRun) &&
              describeConnection(device, time, t),
            device.lastRun && describeLastRun(device, time, t),
          ])}
          status={getDeviceStatus(device, t)}
          onPress={() =>
            navigation.navigate('DeviceDetail', {
              propertyId,
              deviceId: device.id,
            })
          }
        />
      ))}
      <ListRow
        icon="qrcode-scan"
        tone="accent"
        title={t('property.linkDevice')}
        subtitle={devices.length === 0 ? t('property.noDevices') : undefined}
        onPress={() => navigation.navigate('ScanCode', {propertyId})}
      />
    </Section>
  );
}
