import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationCard} from '../../../components/tv/ConfirmationCard';
import {OptionRow} from '../../../components/tv/OptionRow';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime, useTvState} from '../../../hooks/tv/TvContext';
import {useTvTime} from '../../../hooks/tv/useTvTime';

/** Both directions ask first: one can clear the current sign-ins, the other ends the automatic sign-out. */
export function GuestModeSwitch(): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const {nowMs, formatDayAndTime} = useTvTime();
  const guestMode = useTvState(state => state.admin.guestMode);
  const [pendingChange, setPendingChange] = useState<
    'enable' | 'disable' | null
  >(null);
  const closeDialog = (): void => setPendingChange(null);

  function describeClearing(): string {
    const clearing = runtime.previewGuestMode();
    return clearing.when === 'atCheckout'
      ? t('guestMode.clearing.atCheckout', {
          time: formatDayAndTime(clearing.atMs, nowMs),
        })
      : t(`guestMode.clearing.${clearing.when}`);
  }

  return (
    <>
      <OptionRow
        role="switch"
        label={t('guestMode.label')}
        detail={t(guestMode ? 'guestMode.on' : 'guestMode.off')}
        isChecked={guestMode}
        hasPreferredFocus
        onPress={() => setPendingChange(guestMode ? 'disable' : 'enable')}
      />
      {pendingChange && (
        <TvModal onRequestClose={closeDialog}>
          <ConfirmationCard
            icon={
              pendingChange === 'enable' ? 'shield-check' : 'shield-off-outline'
            }
            tone="warning"
            title={t(`guestMode.${pendingChange}.title`)}
            message={
              pendingChange === 'enable'
                ? describeClearing()
                : t('guestMode.disable.message')
            }
            confirmLabel={t(`guestMode.${pendingChange}.confirm`)}
            onConfirm={() => runtime.setGuestMode(pendingChange === 'enable')}
            onClose={closeDialog}
          />
        </TvModal>
      )}
    </>
  );
}
