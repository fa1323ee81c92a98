import type {UseQueryResult} from '@tanstack/react-query';
import type {ComponentProps, ReactElement} from 'react';
import {QueryPlaceholder} from './QueryContent';
import {Screen} from './Screen';

interface QueryScreenProps<Data> extends Pick<
  ComponentProps<typeof Screen>,
  'title' | 'exit'
> {
  query: UseQueryResult<Data>;
  /** Renders a whole screen. It stays mounted when a refetch fails, so that a form keeps its values. */
  children(data: Data): ReactElement;
}

/** Shows the query's loading, offline or error state until it has data. */
export function QueryScreen<Data>({
  query,
  children,
  ...screenProps
}: QueryScreenProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <Screen {...screenProps}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return children(query.data);
}
