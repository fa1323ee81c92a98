import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyDetail, PropertyProblem} from '../../../api/generated';
import {Banner, type BannerProps} from '../../../components/phone/Banner';
import {getStatus} from '../../../components/phone/statuses';
import type {PhoneNavigation} from '../../../navigation/PhoneRoutes';

/** Explains each problem, with an action that opens the screen that resolves it. */
export function ProblemBanners({
  property,
}: {
  property: PropertyDetail;
}): ReactElement {
  const {t} = useTranslation('host');
  const navigation = useNavigation<PhoneNavigation>();
  const {id: propertyId, connectionId, devices} = property;

  const getRunAction = (
    result: 'partial' | 'pending',
  ): BannerProps['action'] => {
    const runId = devices.find(device => device.lastRun?.result === result)
      ?.lastRun?.runId;
    return runId
      ? {
          label: t('problems.openRun'),
          onPress: () => navigation.navigate('RunDetail', {runId}),
        }
      : undefined;
  };
  const incompleteDevice = devices.find(
    device => device.guestMode && device.missingRights.length > 0,
  );
  const connectionAction = {
    label: t('problems.openConnection'),
    onPress: () => navigation.navigate('ConnectionDetail', {connectionId}),
  };
  const actions: Record<PropertyProblem, BannerProps['action']> = {
    partialCheckout: getRunAction('partial'),
    deviceSilent: getRunAction('pending'),
    setupIncomplete: incompleteDevice && {
      label: t('problems.openDevice'),
      onPress: () =>
        navigation.navigate('DeviceDetail', {
          propertyId,
          deviceId: incompleteDevice.id,
        }),
    },
    deviceOffline: undefined,
    connectionFailing: connectionAction,
    missingFromSource: connectionAction,
    timeZoneMissing: {
      label: t('problems.setTimeZone'),
      onPress: () => navigation.navigate('PropertySettings', {propertyId}),
    },
  };

  return (
    <>
      {property.problems.map(problem => (
        <Banner
          key={problem}
          tone="warning"
          icon={getStatus(problem, t).icon}
          message={t(`problems.${problem}`)}
          action={actions[problem]}
        />
      ))}
    </>
  );
}
