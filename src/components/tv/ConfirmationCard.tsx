import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/tv/useCommand';
import {DialogCard, type DialogCardProps} from './DialogCard';
import {TvButton} from './TvButton';

interface ConfirmationCardProps extends Pick<
  DialogCardProps,
  'icon' | 'tone' | 'title' | 'message'
> {
  confirmLabel: string;
  onConfirm(): Promise<void>;
  /** Called on Cancel, and when `onConfirm` has settled. */
  onClose(): void;
}

/** Asks before a command. The focus starts on Cancel. */
export function ConfirmationCard({
  confirmLabel,
  onConfirm,
  onClose,
  ...cardProps
}: ConfirmationCardProps): ReactElement {
  const {t} = useTranslation('tv');
  const runCommand = useCommand();
  return (
    <DialogCard
      {...cardProps}
      actions={
        <>
          <TvButton label={t('cancel')} hasPreferredFocus onPress={onClose} />
          <TvButton
            label={confirmLabel}
            onPress={() => runCommand(() => onConfirm().finally(onClose))}
          />
        </>
      }
    />
  );
}
