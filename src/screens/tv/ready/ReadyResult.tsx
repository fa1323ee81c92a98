import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {useTvState} from '../../../hooks/tv/TvContext';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import {getDayOffset} from '../../../utils/timeFormat';

export function ReadyResult(): ReactElement {
  const {t} = useTranslation('tv');
  const {nowMs, format, formatTime} = useTvTime();
  const result = useTvState(state => state.lastResult);
  const wasClearedToday =
    result !== null &&
    result.clearedAppCount > 0 &&
    getDayOffset(result.finishedAtMs, nowMs, format) === 0;
  return (
    <>
      <IconBadge name="check" tone="success" size={104} hasHalo />
      <AppText role="heading" size="hero" weight="extraBold" isCentered>
        {t('ready.title')}
      </AppText>
      <AppText tone="neutral" isCentered>
        {wasClearedToday
          ? t('ready.summary', {
              count: result.clearedAppCount,
              time: formatTime(result.finishedAtMs),
            })
          : t('ready.message')}
      </AppText>
    </>
  );
}
