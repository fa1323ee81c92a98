import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationCard} from '../../../components/tv/ConfirmationCard';
import {DialogCard} from '../../../components/tv/DialogCard';
import {OptionRow} from '../../../components/tv/OptionRow';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime} from '../../../hooks/tv/TvContext';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {StayView} from '../../../stores/TvViewState';
import {CheckoutTimePanel} from './CheckoutTimePanel';
import {listCheckoutDays} from './checkoutTimes';

type CheckOutStep = 'options' | 'confirmation' | 'timeList';

interface CheckOutDialogProps {
  stay: StayView;
  onClose(): void;
}

export function CheckOutDialog({
  stay,
  onClose,
}: CheckOutDialogProps): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const {nowMs, format, formatDayAndTime} = useTvTime();
  const firstStep = stay.isBooked ? 'options' : 'confirmation';
  const [step, setStep] = useState<CheckOutStep>(firstStep);
  const days = listCheckoutDays(nowMs, stay.departureAtMs, format);
  const canSetTime = days.length > 0;

  function renderStep(): ReactElement {
    if (step === 'confirmation') {
      return (
        <ConfirmationCard
          icon="logout"
          tone="warning"
          title={t('checkOut.confirmTitle')}
          message={t(
            stay.isBooked && stay.hasArrived
              ? 'checkOut.confirmMessage'
              : 'checkOut.thisTvConfirmMessage',
          )}
          confirmLabel={t('checkOut.confirm')}
          onConfirm={() => runtime.checkOutNow()}
          onClose={onClose}
        />
      );
    }
    if (step === 'timeList' && canSetTime) {
      return <CheckoutTimePanel stay={stay} days={days} onClose={onClose} />;
    }
    return (
      <DialogCard
        icon="logout"
        title={t('checkOut.title')}
        message={t(
          canSetTime ? 'checkOut.message' : 'checkOut.imminentMessage',
          {
            time: formatDayAndTime(stay.checkoutAtMs, nowMs),
          },
        )}
        actions={
          <TvButton
            label={t('checkOut.keepWatching')}
            hasPreferredFocus
            onPress={onClose}
          />
        }>
        <OptionRow
          icon="exit-run"
          label={t('checkOut.now')}
          description={t('checkOut.nowDescription')}
          onPress={() => setStep('confirmation')}
        />
        {canSetTime && (
          <OptionRow
            icon="clock-outline"
            label={t('checkOut.setTime')}
            description={t('checkOut.setTimeDescription')}
            onPress={() => setStep('timeList')}
          />
        )}
      </DialogCard>
    );
  }

  return (
    <TvModal
      onRequestClose={step === firstStep ? onClose : () => setStep(firstStep)}>
      {renderStep()}
    </TvModal>
  );
}
