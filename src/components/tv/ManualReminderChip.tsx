import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../StatusChip';

export function ManualReminderChip(): ReactElement {
  const {t} = useTranslation('tv');
  return (
    <StatusChip
      isLarge
      icon="information"
      tone="warning"
      label={t('reminder.title')}
    />
  );
}
