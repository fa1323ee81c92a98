import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TvButton} from '../../../components/tv/TvButton';
import type {StayView} from '../../../stores/TvViewState';
import {CheckOutDialog} from './CheckOutDialog';

export function CheckOutButton({stay}: {stay: StayView}): ReactElement {
  const {t} = useTranslation('tv');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TvButton
        icon="logout"
        label={t('checkOut.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CheckOutDialog stay={stay} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
