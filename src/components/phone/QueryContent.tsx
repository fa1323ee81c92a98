import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getApiError} from '../../api/apiErrors';
import {useErrorMessage} from '../../hooks/phone/useErrorMessage';
import {useIsOnline} from '../../hooks/phone/useIsOnline';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

type QueryState = Pick<UseQueryResult, 'error'> & {refetch(): unknown};

interface QueryContentProps<Data> {
  query: QueryState & {data: Data | undefined};
  children(data: Data): ReactNode;
}

/** Renders the query's data, or its loading, offline, error or not-found state. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactElement {
  if (query.data === undefined || isNotFound(query)) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

/** Says why a query has no data. */
export function QueryPlaceholder({query}: {query: QueryState}): ReactElement {
  const {t} = useTranslation('host');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (isNotFound(query)) {
    return <NotFoundState />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="warning"
        title={t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('actions.tryAgain'),
          icon: 'refresh',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return <Skeleton />;
}

export function NotFoundState(): ReactElement {
  const {t} = useTranslation('host');
  return (
    <EmptyState
      icon="help-circle-outline"
      tone="neutral"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
    />
  );
}

/** Warns that the data on screen could not be refreshed. */
export function StaleDataBanner({
  query,
}: {
  query: QueryState;
}): ReactElement | null {
  const {t} = useTranslation('host');
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="wifi-off"
        message={t('states.offlineBanner')}
      />
    );
  }
  return (
    query.error && (
      <Banner
        tone="warning"
        message={t('states.staleBanner')}
        action={{label: t('actions.tryAgain'), onPress: () => query.refetch()}}
      />
    )
  );
}

function isNotFound(query: QueryState): boolean {
  return getApiError(query.error)?.code === 'notFound';
}
