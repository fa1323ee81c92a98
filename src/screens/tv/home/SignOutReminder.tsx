import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTvState} from '../../../hooks/tv/TvContext';
import {FooterMessage} from './FooterMessage';

/** Promises the automatic sign-out, or asks for a manual one when the TV cannot promise it. */
export function SignOutReminder(): ReactElement {
  const {t} = useTranslation('tv');
  const reason = useTvState(state => state.reminderReason);
  const isBooked = useTvState(state => state.stay?.isBooked);
  if (reason !== null) {
    return (
      <FooterMessage
        icon="alert"
        tone="warning"
        title={t('reminder.title')}
        message={t(`reminder.${reason}`)}
      />
    );
  }
  return (
    <FooterMessage
      icon="shield-check"
      tone="success"
      title={t('home.promiseTitle')}
      message={t(isBooked ? 'home.promise' : 'home.unbookedPromise')}
    />
  );
}
