import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppResult, RunDetail} from '../../../api/generated';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import {getStatus} from '../../../components/phone/statuses';
import {getDeviceName} from '../../../services/phone/DisplayNames';

type RunDevice = RunDetail['devices'][number];

/** One TV's result. Failures come first, and a clean result is one row until it is opened. */
export function RunDeviceSection({device}: {device: RunDevice}): ReactElement {
  const {t} = useTranslation('host');
  const [isExpanded, setIsExpanded] = useState(false);
  const {result, apps, accounts} = device;

  const items = apps.map(app => ({...app, key: app.packageName}));
  const accountItems = accounts
    ? [
        {
          ...accounts,
          key: 'accounts',
          label: t(
            accounts.status === 'done' ? 'run.accountsRemoved' : 'run.accounts',
          ),
        },
      ]
    : [];
  const rows = [...items, ...accountItems]
    .sort(
      (first, second) =>
        Number(first.status === 'done') - Number(second.status === 'done'),
    )
    .map(({key, ...item}) => <ResultRow key={key} {...item} />);

  return (
    <Section title={getDeviceName(device)}>
      {result === 'pending' && (
        <ListRow
          icon="timer-sand"
          title={t('run.devicePending')}
          subtitle={t('run.devicePendingHint')}
        />
      )}
      {result === 'skipped' && (
        <ListRow icon="minus" title={t('run.deviceSkipped')} />
      )}
      {result === 'withdrawn' && (
        <ListRow
          icon="link-off"
          tone="warning"
          title={t('run.deviceWithdrawn')}
          subtitle={t('run.deviceWithdrawnHint')}
        />
      )}
      {device.isRetryPending && (
        <ListRow
          icon="restore"
          tone="accent"
          title={t('run.retryPending')}
          subtitle={t('run.retryPendingHint')}
        />
      )}
      {result === 'ready' && (
        <ListRow
          leading={<Icon name="check-circle" size={22} tone="success" />}
          title={t('run.deviceCleared', {count: apps.length})}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              tone="neutral"
            />
          }
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(result === 'partial' || isExpanded) && rows}
    </Section>
  );
}

function ResultRow({
  label,
  status,
  error,
}: Pick<AppResult, 'label' | 'status' | 'error'>): ReactElement {
  const {t} = useTranslation('host');
  if (status !== 'done') {
    return (
      <ListRow
        title={label}
        subtitle={t(`run.error.${error ?? 'refused'}`)}
        status={getStatus('failed', t)}
      />
    );
  }
  return (
    <ListRow
      title={label}
      isPlain
      trailing={
        <View accessible role="img" aria-label={t('status.cleared')}>
          <Icon name="check-circle" size={22} tone="success" />
        </View>
      }
    />
  );
}
