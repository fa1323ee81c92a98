import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyDetail} from '../../api/generated';
import {EmptyState} from '../../components/phone/EmptyState';
import {NotFoundState} from '../../components/phone/QueryContent';
import {QueryScreen} from '../../components/phone/QueryScreen';
import {Screen} from '../../components/phone/Screen';
import {useProperty} from '../../hooks/phone/usePropertyQueries';
import type {
  PhoneNavigation,
  PhoneScreenProps,
} from '../../navigation/PhoneRoutes';
import {ManualStayForm} from './manual-stay/ManualStayForm';

export function ManualStayScreen({
  route,
}: PhoneScreenProps<'ManualStay'>): ReactElement {
  const {t} = useTranslation('setup');
  const {propertyId, reservationId} = route.params;
  const query = useProperty(propertyId);
  const title = t(reservationId ? 'stay.editTitle' : 'stay.addTitle');
  return (
    <QueryScreen title={title} exit="close" query={query}>
      {property => (
        <ManualStayContent
          title={title}
          property={property}
          reservationId={reservationId}
        />
      )}
    </QueryScreen>
  );
}

interface ManualStayContentProps {
  title: string;
  property: PropertyDetail;
  reservationId: string | undefined;
}

function ManualStayContent({
  title,
  property,
  reservationId,
}: ManualStayContentProps): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const navigation = useNavigation<PhoneNavigation>();
  // Read once: a stay that ends or is cancelled leaves the property's lists while its form is open.
  const [stay] = useState(
    () =>
      [property.currentStay, ...property.upcomingStays].find(
        candidate => candidate?.id === reservationId,
      ) ?? null,
  );

  if (reservationId && !stay) {
    return (
      <Screen title={title} exit="close">
        <NotFoundState />
      </Screen>
    );
  }
  if (!property.timeZone) {
    return (
      <Screen title={title} exit="close">
        <EmptyState
          icon="earth-off"
          tone="warning"
          title={t('stay.timeZoneMissingTitle')}
          message={t('stay.timeZoneMissingMessage')}
          action={{
            label: t('host:problems.setTimeZone'),
            onPress: () =>
              navigation.navigate('PropertySettings', {
                propertyId: property.id,
              }),
          }}
        />
      </Screen>
    );
  }
  return <ManualStayForm title={title} property={property} stay={stay} />;
}
