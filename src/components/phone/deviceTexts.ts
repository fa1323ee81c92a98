import type {TFunction} from 'i18next';
import type {Device} from '../../api/generated';
import type {PropertyTime} from '../../hooks/phone/usePropertyTime';
import {preventLineBreaks} from '../../services/phone/DisplayNames';

export function describeConnection(
  device: Device,
  time: PropertyTime,
  t: TFunction<'host'>,
): string {
  if (device.isOnline) {
    return t('device.online');
  }
  return device.lastSeenAt
    ? t('device.lastSeenAge', {age: time.formatAge(device.lastSeenAt)})
    : t('device.neverSeen');
}

export function describeLastRun(
  {lastRun}: Device,
  time: PropertyTime,
  t: TFunction<'host'>,
): string {
  return lastRun
    ? t(`device.lastRun.${lastRun.result}`, {
        time: preventLineBreaks(time.formatInlineInstant(lastRun.at)),
      })
    : t('device.noRun');
}
