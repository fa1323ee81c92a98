import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {verifyMagicLink} from '../../api/generated';
import {usePhoneRuntime} from './usePhoneRuntime';

/** Its variable is the token of a sign-in link. */
export type SignInVerification = UseMutationResult<void, Error, string>;

/** Exchanges the token of each received sign-in link for a session. */
export function useSignInVerification(): SignInVerification {
  const {client, sessionStore, linkStore} = usePhoneRuntime();
  const {signInToken, clearSignInToken} = useStore(linkStore);
  const verification = useMutation({
    async mutationFn(token: string) {
      const {data} = await verifyMagicLink({client, body: {token}});
      await sessionStore.getState().startSession(data.sessionToken);
    },
  });

  const {mutate} = verification;
  useEffect(() => {
    if (signInToken) {
      clearSignInToken();
      mutate(signInToken);
    }
  }, [signInToken, clearSignInToken, mutate]);

  return verification;
}
