import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {ScreenLink} from '../../navigation/AppLink';
import {openProperty, type PhoneNavigation} from '../../navigation/PhoneRoutes';
import {usePhoneRuntime, useToast} from './usePhoneRuntime';

type Navigator = Pick<PhoneNavigation, 'navigate'>;

/** Acts on a signed-in host's links. `navigator` is null until it can navigate. */
export function useIncomingLinks(navigator: Navigator | null): void {
  const {t} = useTranslation('host');
  const showToast = useToast();
  const {screenLink, signInToken, clearScreenLink, clearSignInToken} = useStore(
    usePhoneRuntime().linkStore,
  );

  useEffect(() => {
    if (navigator && screenLink) {
      clearScreenLink();
      openScreenLink(navigator, screenLink);
    }
  }, [navigator, screenLink, clearScreenLink]);

  // Following the link would let its sender move this phone to another account.
  useEffect(() => {
    if (signInToken) {
      clearSignInToken();
      showToast(t('signIn.alreadySignedIn'));
    }
  }, [signInToken, clearSignInToken, showToast, t]);
}

function openScreenLink(navigator: Navigator, {type, id}: ScreenLink): void {
  switch (type) {
    case 'link':
      return navigator.navigate('LinkTv', {code: id});
    case 'runs':
      return navigator.navigate('RunDetail', {runId: id});
    case 'connections':
      return navigator.navigate('ConnectionDetail', {connectionId: id});
    case 'properties':
      return openProperty(navigator, id);
  }
}
