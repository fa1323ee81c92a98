import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listRuns, type RunSummary} from '../../api/generated';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {EmptyState} from '../../components/phone/EmptyState';
import {PagedList} from '../../components/phone/PagedList';
import {getRunStatus} from '../../components/phone/statuses';
import {
  SummaryItem,
  type SummaryDetail,
} from '../../components/phone/SummaryItem';
import {TabScreen} from '../../components/phone/TabScreen';
import {usePagedQuery} from '../../hooks/phone/usePagedQuery';
import {useApiClient} from '../../hooks/phone/usePhoneRuntime';
import {usePropertyTime} from '../../hooks/phone/usePropertyTime';
import type {PhoneNavigation} from '../../navigation/PhoneRoutes';
import {getRunTitle, joinDetails} from '../../services/phone/DisplayNames';
import {queryKeys} from '../../services/phone/QueryKeys';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';

const TRIGGER_ICONS: Record<RunSummary['trigger'], IconName> = {
  schedule: 'calendar-check-outline',
  guest: 'account-outline',
  host: 'cellphone',
};

export function ActivityScreen(): ReactElement {
  const {t} = useTranslation('host');
  const client = useApiClient();
  const runs = usePagedQuery(queryKeys.runList, (cursor, signal) =>
    listRuns({client, signal, query: {cursor}}),
  );
  return (
    <TabScreen title={t('tabs.activity')}>
      <PagedList
        query={runs}
        rows={runs.data}
        renderItem={({item}) => <RunCard run={item} />}
        keyExtractor={run => run.id}
        emptyState={
          <EmptyState
            icon="history"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}

function RunCard({run}: {run: RunSummary}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const navigation = useNavigation<PhoneNavigation>();
  const time = usePropertyTime(run.timeZone);

  const details: SummaryDetail[] = [
    {
      icon: 'clock-outline',
      text: joinDetails([time.formatInstant(run.startedAt), time.zoneNote]),
    },
    {icon: TRIGGER_ICONS[run.trigger], text: t(`run.trigger.${run.trigger}`)},
  ];
  if (run.failedAppCount > 0) {
    details.push({
      icon: 'alert-circle-outline',
      tone: 'warning',
      text: t('run.failedApps', {count: run.failedAppCount}),
    });
  }
  if (run.reportedDeviceCount < run.deviceCount) {
    details.push({
      icon: 'television',
      text: t('activity.reported', {
        reported: run.reportedDeviceCount,
        total: run.deviceCount,
      }),
    });
  }

  return (
    <Card style={styles.card}>
      <SummaryItem
        title={getRunTitle(run)}
        status={getRunStatus(run, t)}
        details={details}
        onPress={() => navigation.navigate('RunDetail', {runId: run.id})}
      />
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({card: {overflow: 'hidden', marginBottom: spacing.md}});
