import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device, PropertyDetail} from '../../api/generated';
import {Banner} from '../../components/phone/Banner';
import {Button} from '../../components/phone/Button';
import {ListRow} from '../../components/phone/ListRow';
import {NotFoundState, QueryContent} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {Section} from '../../components/phone/Section';
import {useProperty} from '../../hooks/phone/usePropertyQueries';
import type {PhoneScreenProps} from '../../navigation/PhoneRoutes';
import {
  getDeviceName,
  getPropertyTitle,
} from '../../services/phone/DisplayNames';
import {ChangePinSheet} from './device-detail/ChangePinSheet';
import {DeviceStatusSection} from './device-detail/DeviceStatusSection';
import {GuestModeRow} from './device-detail/GuestModeRow';
import {RenameSheet} from './device-detail/RenameSheet';
import {UnlinkDialog} from './device-detail/UnlinkDialog';

export function DeviceDetailScreen({
  route,
}: PhoneScreenProps<'DeviceDetail'>): ReactElement {
  const {propertyId, deviceId} = route.params;
  const query = useProperty(propertyId);
  const device = query.data?.devices.find(({id}) => id === deviceId);
  return (
    <Screen
      title={device && getDeviceName(device)}
      subtitle={query.data && getPropertyTitle(query.data)}
      onRefresh={query.refetch}>
      <QueryContent query={query}>
        {property =>
          device ? (
            <DeviceContent device={device} property={property} />
          ) : (
            <NotFoundState />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function DeviceContent({
  device,
  property,
}: {
  device: Device;
  property: PropertyDetail;
}): ReactElement {
  const {t} = useTranslation('host');
  const [overlay, setOverlay] = useState<
    'rename' | 'changePin' | 'unlink' | null
  >(null);
  const closeOverlay = (): void => setOverlay(null);
  const missingRight = device.missingRights.at(0);

  return (
    <>
      {missingRight && (
        <Banner
          tone="warning"
          icon="wrench"
          message={t(`device.missingRights.${missingRight}`)}
        />
      )}
      {device.hasDroppedUploads && (
        <Banner tone="warning" message={t('device.droppedUploads')} />
      )}
      <DeviceStatusSection device={device} timeZone={property.timeZone} />
      <Section title={t('device.settings')}>
        <GuestModeRow device={device} />
        <ListRow
          icon="pencil-outline"
          title={t('device.rename')}
          onPress={() => setOverlay('rename')}
        />
        <ListRow
          icon="dialpad"
          title={t('device.changePin')}
          subtitle={t('device.pinPurpose')}
          onPress={() => setOverlay('changePin')}
        />
      </Section>
      <Button
        label={t('device.unlink')}
        icon="link-variant-off"
        variant="danger"
        onPress={() => setOverlay('unlink')}
      />
      {overlay === 'rename' && (
        <RenameSheet device={device} onClose={closeOverlay} />
      )}
      {overlay === 'changePin' && (
        <ChangePinSheet device={device} onClose={closeOverlay} />
      )}
      {overlay === 'unlink' && (
        <UnlinkDialog
          device={device}
          property={property}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
