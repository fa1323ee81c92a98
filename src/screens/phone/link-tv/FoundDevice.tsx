import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LinkPreview} from '../../../api/generated';
import {IconBadge} from '../../../components/IconBadge';
import {Banner} from '../../../components/phone/Banner';
import {ListRow, type Status} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import {formatLinkCode} from './linkCode';

export function FoundDevice({
  preview,
  isExpired = false,
}: {
  preview: LinkPreview;
  isExpired?: boolean;
}): ReactElement {
  const {t} = useTranslation('setup');
  const status: Status = isExpired
    ? {label: t('link.expired'), icon: 'timer-off-outline', tone: 'warning'}
    : {label: t('link.found'), icon: 'check-circle', tone: 'success'};
  return (
    <>
      <Section>
        <ListRow
          leading={<IconBadge name="television" tone={status.tone} />}
          title={preview.model}
          subtitle={t('link.code', {code: formatLinkCode(preview.code)})}
          status={status}
        />
      </Section>
      {preview.missingRights.length > 0 && (
        <Banner tone="warning" message={t('link.missingRights')} />
      )}
      {preview.linkedPropertyName && (
        <Banner
          tone="accent"
          message={t('link.alreadyLinked', {
            property: preview.linkedPropertyName,
          })}
        />
      )}
    </>
  );
}
