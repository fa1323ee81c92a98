import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../../api/generated';
import {
  describeConnection,
  describeLastRun,
} from '../../../components/phone/deviceTexts';
import {ListRow} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import {getDeviceStatus} from '../../../components/phone/statuses';
import {usePropertyTime} from '../../../hooks/phone/usePropertyTime';
import type {PhoneNavigation} from '../../../navigation/PhoneRoutes';
import {joinDetails} from '../../../services/phone/DisplayNames';

export function DeviceStatusSection({
  device,
  timeZone,
}: {
  device: Device;
  timeZone: string | null;
}): ReactElement {
  const {t} = useTranslation('host');
  const navigation = useNavigation<PhoneNavigation>();
  const time = usePropertyTime(timeZone);
  const {lastRun} = device;
  return (
    <Section>
      <ListRow
        icon={device.isOnline ? 'wifi' : 'wifi-off'}
        title={describeConnection(device, time, t)}
        status={getDeviceStatus(device, t)}
      />
      <ListRow
        icon="history"
        title={t('device.lastSignOut')}
        subtitle={joinDetails([
          describeLastRun(device, time, t),
          lastRun && time.zoneNote,
        ])}
        onPress={
          lastRun
            ? () => navigation.navigate('RunDetail', {runId: lastRun.runId})
            : undefined
        }
      />
      <ListRow
        icon="television"
        title={device.model}
        subtitle={t('account.version', {version: device.appVersion})}
      />
    </Section>
  );
}
