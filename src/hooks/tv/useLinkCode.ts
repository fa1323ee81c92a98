import {useEffect, useState} from 'react';
import type {LinkCodeView} from '../../services/tv/TvRuntime';
import {useTvRuntime} from './TvContext';

export type LinkCodeRequest =
  | {status: 'loading'}
  | {status: 'failed'}
  | {status: 'loaded'; linkCode: LinkCodeView};

/** Requests a link code on mount and at each `refreshCode`, one request at a time. */
export function useLinkCode(): {request: LinkCodeRequest; refreshCode(): void} {
  const runtime = useTvRuntime();
  const [request, setRequest] = useState<LinkCodeRequest>({status: 'loading'});
  const isLoading = request.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      runtime.createLinkCode().then(
        linkCode => setRequest({status: 'loaded', linkCode}),
        () => setRequest({status: 'failed'}),
      );
    }
  }, [isLoading, runtime]);

  return {request, refreshCode: () => setRequest({status: 'loading'})};
}
