import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Connection} from '../../api/generated';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/phone/EmptyState';
import {PagedList} from '../../components/phone/PagedList';
import {
  SummaryItem,
  type SummaryDetail,
} from '../../components/phone/SummaryItem';
import {TabScreen} from '../../components/phone/TabScreen';
import {useConnectionList} from '../../hooks/phone/useConnectionQueries';
import {usePropertyTime} from '../../hooks/phone/usePropertyTime';
import type {PhoneNavigation} from '../../navigation/PhoneRoutes';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {
  describeLastSync,
  describeSource,
  getConnectionStatus,
  KIND_ICONS,
} from './connections/connectionTexts';

export function ConnectionsScreen(): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const navigation = useNavigation<PhoneNavigation>();
  const connections = useConnectionList();
  const addAction = {
    icon: 'plus',
    onPress: () => navigation.navigate('AddConnection'),
  } as const;
  return (
    <TabScreen
      title={t('host:tabs.connections')}
      action={
        connections.data?.length
          ? {...addAction, label: t('connections.add')}
          : undefined
      }>
      <PagedList
        query={connections}
        rows={connections.data}
        renderItem={({item}) => <ConnectionCard connection={item} />}
        keyExtractor={connection => connection.id}
        emptyState={
          <EmptyState
            icon="swap-horizontal"
            title={t('connections.emptyTitle')}
            message={t('connections.emptyMessage')}
            action={{...addAction, label: t('host:properties.connect')}}
          />
        }
      />
    </TabScreen>
  );
}

function ConnectionCard({connection}: {connection: Connection}): ReactElement {
  const {t} = useTranslation('setup');
  const styles = useStyles(createStyles);
  const navigation = useNavigation<PhoneNavigation>();
  const time = usePropertyTime(null);
  const status = getConnectionStatus(connection, t);

  const details: SummaryDetail[] = [
    {
      icon: KIND_ICONS[connection.kind],
      text: describeSource(connection, t),
    },
    {
      icon: 'home-outline',
      text: t('counts.properties', {count: connection.propertyCount}),
    },
    {
      icon: 'television',
      text: t('counts.devices', {count: connection.deviceCount}),
    },
    {icon: 'sync', text: describeLastSync(connection, time, t)},
  ];
  if (connection.failure) {
    details.push({
      icon: 'alert-circle-outline',
      tone: status.tone,
      text: t(`failures.${connection.failure}`),
    });
  }

  return (
    <Card style={styles.card}>
      <SummaryItem
        title={connection.name}
        status={status}
        details={details}
        onPress={() =>
          navigation.navigate('ConnectionDetail', {connectionId: connection.id})
        }
      />
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({card: {overflow: 'hidden', marginBottom: spacing.md}});
