import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useTvState} from '../../../hooks/tv/TvContext';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

const RIGHTS = ['clearApps', 'removeAccounts'] as const;

export function DeviceStatusCard(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const {nowMs, formatDayAndTime} = useTvTime();
  const lastResult = useTvState(state => state.lastResult);
  const {
    serverStatus,
    missingRights,
    pendingUploadCount,
    appVersion,
    deviceModel,
  } = useTvState(state => state.admin);

  return (
    <Card role="list" style={styles.card}>
      <StatusRow
        name={t('status.server')}
        value={t(`status.serverStates.${serverStatus}`)}
        isOk={
          serverStatus === 'connecting'
            ? undefined
            : serverStatus === 'connected'
        }
      />
      {RIGHTS.map(right => {
        const isAllowed = !missingRights.includes(right);
        return (
          <StatusRow
            key={right}
            name={t(`status.rights.${right}`)}
            value={t(isAllowed ? 'status.allowed' : 'status.notAllowed')}
            isOk={isAllowed}
          />
        );
      })}
      <StatusRow
        name={t('status.lastCheckout')}
        value={
          lastResult
            ? t(`status.results.${lastResult.result}`, {
                time: formatDayAndTime(lastResult.finishedAtMs, nowMs),
              })
            : t('status.noCheckout')
        }
        isOk={lastResult ? lastResult.result === 'ready' : undefined}
      />
      <StatusRow
        name={t('status.pendingUploads')}
        value={
          pendingUploadCount > 0
            ? String(pendingUploadCount)
            : t('status.noUploads')
        }
      />
      <StatusRow
        name={t('status.appVersion')}
        value={`${appVersion} · ${deviceModel}`}
      />
    </Card>
  );
}

interface StatusRowProps {
  name: string;
  value: string;
  /** Undefined for a value without a status. */
  isOk?: boolean;
}

function StatusRow({name, value, isOk}: StatusRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="listitem" aria-label={`${name}: ${value}`} style={styles.row}>
      <AppText size="small" tone="neutral">
        {name}
      </AppText>
      <AppText
        size="small"
        weight="semiBold"
        tone={isOk === false ? 'warning' : undefined}
        numberOfLines={1}
        style={styles.value}>
        {value}
      </AppText>
      {isOk !== undefined && (
        <Icon
          name={isOk ? 'check-circle' : 'alert'}
          size={18}
          tone={isOk ? 'success' : 'warning'}
        />
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {
      flex: 1,
      justifyContent: 'space-evenly',
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    value: {flex: 1, textAlign: 'right'},
  });
