import {useNavigation, type RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/phone/ListRow';
import {QueryContent} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {Section} from '../../components/phone/Section';
import {useProperty} from '../../hooks/phone/usePropertyQueries';
import {usePropertyTime} from '../../hooks/phone/usePropertyTime';
import type {
  PhoneNavigation,
  PropertiesStackParamList,
} from '../../navigation/PhoneRoutes';
import {getPropertyTitle, joinDetails} from '../../services/phone/DisplayNames';
import {DeviceSection} from './property-detail/DeviceSection';
import {ProblemBanners} from './property-detail/ProblemBanners';
import {StayCard} from './property-detail/StayCard';
import {UpcomingSection} from './property-detail/UpcomingSection';

interface PropertyDetailScreenProps {
  route: RouteProp<PropertiesStackParamList, 'PropertyDetail'>;
}

export function PropertyDetailScreen({
  route,
}: PropertyDetailScreenProps): ReactElement {
  const {propertyId} = route.params;
  const {t} = useTranslation('host');
  const navigation = useNavigation<PhoneNavigation>();
  const query = useProperty(propertyId);
  const time = usePropertyTime(query.data?.timeZone ?? null);
  const connection = query.data?.connection;
  const syncText = connection?.lastSyncAt
    ? t('property.synced', {age: time.formatAge(connection.lastSyncAt)})
    : t('property.notSynced');

  return (
    <Screen
      title={query.data && getPropertyTitle(query.data)}
      subtitle={joinDetails([
        connection?.providerName,
        syncText,
        time.zoneNote,
      ])}
      action={
        query.data && {
          icon: 'tune',
          label: t('property.settings'),
          onPress: () => navigation.navigate('PropertySettings', {propertyId}),
        }
      }
      onRefresh={query.refetch}>
      <QueryContent query={query}>
        {property => (
          <>
            <ProblemBanners property={property} />
            <StayCard key={property.id} property={property} time={time} />
            <DeviceSection property={property} time={time} />
            <UpcomingSection property={property} time={time} />
            <Section title={t('property.onTheTv')}>
              <ListRow
                icon="image-outline"
                title={t('property.guestScreen')}
                subtitle={t('property.guestScreenHint')}
                onPress={() =>
                  navigation.navigate('GuestScreenSettings', {propertyId})
                }
              />
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
