import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DeviceRunResult, RunDetail} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {getRunStatus} from '../../../components/phone/statuses';
import {usePropertyTime} from '../../../hooks/phone/usePropertyTime';
import {getRunTitle, joinDetails} from '../../../services/phone/DisplayNames';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

export function RunHeadline({run}: {run: RunDetail}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const time = usePropertyTime(run.timeZone);
  const {icon, tone} = getRunStatus(run, t);
  return (
    <View style={styles.headline}>
      <View style={styles.badge}>
        <IconBadge name={icon} tone={tone} size={64} />
      </View>
      <AppText
        accessibilityRole="header"
        size="title"
        weight="extraBold"
        isCentered>
        {describeOutcome(run, t)}
      </AppText>
      <AppText weight="medium" isCentered>
        {getRunTitle(run)}
      </AppText>
      <AppText size="small" tone="neutral" isCentered>
        {joinDetails([
          time.formatInstant(run.startedAt),
          time.zoneNote,
          t(`run.trigger.${run.trigger}`),
        ])}
      </AppText>
    </View>
  );
}

function describeOutcome(
  {devices, failedAppCount}: RunDetail,
  t: TFunction<'host'>,
): string {
  const countDevices = (result: DeviceRunResult): number =>
    devices.filter(device => device.result === result).length;
  if (failedAppCount > 0) {
    return t('run.failedApps', {count: failedAppCount});
  }
  if (countDevices('partial') > 0) {
    return t('run.failedAccounts');
  }
  if (countDevices('withdrawn') > 0) {
    return t('run.withdrawn', {count: countDevices('withdrawn')});
  }
  if (countDevices('pending') > 0) {
    return t('run.waiting', {count: countDevices('pending')});
  }
  return t(countDevices('ready') > 0 ? 'run.ready' : 'run.nothingCleared');
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    headline: {gap: spacing.xs},
    badge: {alignItems: 'center', marginBottom: spacing.md},
  });
