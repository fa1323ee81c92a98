import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useNextPageLoader} from '../../hooks/phone/useNextPageLoader';
import type {PagedQuery} from '../../hooks/phone/usePagedQuery';
import {useRefreshControl} from '../../hooks/phone/useRefreshControl';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {QueryPlaceholder, StaleDataBanner} from './QueryContent';
import {Spinner} from './Spinner';

interface PagedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: PagedQuery<unknown>;
  /** The query's items, or rows derived from them. Each row sets its own bottom margin. */
  rows: Row[] | undefined;
  /** Scrolls with the rows, and stays mounted when there are none. */
  header?: ReactNode;
  emptyState: ReactElement;
  /** By default a pull refetches `query`. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list that loads its next page near the end, with every state of its query. */
export function PagedList<Row>({
  query,
  rows,
  header,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);
  const loadNextPage = useNextPageLoader(query);
  const placeholder = rows ? emptyState : <QueryPlaceholder query={query} />;

  // FlashList cannot center its empty component.
  if (!header && !rows?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}>
        {placeholder}
      </ScrollView>
    );
  }
  return (
    <View style={styles.list}>
      {rows && (
        <View style={styles.banner}>
          <StaleDataBanner query={query} />
        </View>
      )}
      <FlashList
        {...listProps}
        data={rows}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={placeholder}
        ListFooterComponent={
          query.hasNextPage && !query.isError ? (
            <Spinner style={styles.spinner} />
          ) : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        // A new first row, such as a problem, must come into view.
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    list: {flex: 1},
    banner: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
    content: {
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    placeholder: {flexGrow: 1},
    spinner: {padding: spacing.lg},
  });
