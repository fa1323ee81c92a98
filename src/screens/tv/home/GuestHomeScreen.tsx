import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoBackdrop} from '../../../components/tv/PhotoBackdrop';
import {useTvState} from '../../../hooks/tv/TvContext';
import {CheckOutButton} from '../checkout/CheckOutButton';
import {AppGrid} from './AppGrid';
import {CheckoutTag} from './CheckoutTag';
import {HomeLayout} from './HomeLayout';
import {HostNote} from './HostNote';
import {LanguageButton} from './LanguageButton';
import {SignOutReminder} from './SignOutReminder';
import {UnclearedNotice} from './UnclearedNotice';
import {WifiCard} from './WifiCard';

export function GuestHomeScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const stay = useTvState(state => state.stay);
  const hasApps = useTvState(state => state.apps.length > 0);
  return (
    <>
      <PhotoBackdrop textPosition="topLeft" />
      <HomeLayout
        title={
          stay?.guestFirstName
            ? t('home.welcomeGuest', {name: stay.guestFirstName})
            : t('home.welcome')
        }
        details={
          <>
            {stay && <CheckoutTag stay={stay} />}
            {stay?.hostNote ? <HostNote note={stay.hostNote} /> : null}
          </>
        }
        aside={stay?.wifi && <WifiCard wifi={stay.wifi} />}
        footer={
          <>
            <SignOutReminder />
            <LanguageButton hasPreferredFocus={!hasApps} />
            {stay && <CheckOutButton stay={stay} />}
          </>
        }>
        <AppGrid hasPreferredFocus />
        <UnclearedNotice />
      </HomeLayout>
    </>
  );
}
