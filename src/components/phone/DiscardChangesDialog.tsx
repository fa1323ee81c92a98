import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

interface DiscardChangesDialogProps {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardChangesDialog({
  onDiscard,
  onClose,
}: DiscardChangesDialogProps): ReactElement {
  const {t} = useTranslation('host');
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
