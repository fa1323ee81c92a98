import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LinkPreview, PropertySummary} from '../../../api/generated';
import {Banner} from '../../../components/phone/Banner';
import {usePropertyTime} from '../../../hooks/phone/usePropertyTime';
import {joinDetails} from '../../../services/phone/DisplayNames';

/** Says when the TV's present sign-ins are cleared, if it is linked to `property`. */
export function ClearingNotice({
  query,
  property,
}: {
  query: UseQueryResult<LinkPreview>;
  property: PropertySummary;
}): ReactElement | null {
  const {t} = useTranslation(['setup', 'host']);
  const time = usePropertyTime(property.timeZone);
  const clearing = query.data?.clearing;

  if (query.isError) {
    return (
      <Banner
        tone="warning"
        message={t('link.clearingUnknown')}
        action={{
          label: t('host:actions.tryAgain'),
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  if (!clearing) {
    return null;
  }
  const clearingTime =
    clearing.at &&
    joinDetails([time.formatInstant(clearing.at), time.zoneNote]);
  const notice = t(`host:clearing.${clearing.when}`);
  return (
    <Banner
      tone={clearing.when === 'now' ? 'warning' : 'accent'}
      icon="broom"
      message={clearingTime ? `${notice}\n${clearingTime}` : notice}
    />
  );
}
