import { COLORS } from '@demitasse/core'
import { useMutation } from '@tanstack/react-query'
import { FlatList, RefreshControl, View } from 'react-native'

import { Button } from './Button'
import { QueryContent, Spinner } from './QueryContent'
import { COLUMN_CLASSES } from './Screen'
import { StateMessage } from './StateMessage'

/** A pull-to-refresh control that spins only for the member's own pull. */
export function useRefreshControl(refreshData) {
  const { isPending, mutate } = useMutation({ mutationFn: () => refreshData() })
  return <RefreshControl refreshing={isPending} onRefresh={mutate} tintColor={COLORS.accent} />
}

/** The FlatList props that load the next page of a `useApiList` query on scroll. */
export function getPagingProps(query) {
  return {
    onEndReachedThreshold: 1,
    onEndReached() {
      if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
        query.fetchNextPage()
      }
    },
    ListFooterComponent: <NextPageControl query={query} />,
  }
}

export function NextPageControl({ query }) {
  if (query.isFetchingNextPage) return <Spinner />
  return query.hasNextPage ? (
    <Button isCompact variant="link" label="Show more" onPress={query.fetchNextPage} />
  ) : null
}

/** A virtualized list for a `useApiList` query. `emptyState` holds StateMessage props. */
export function PagedList({ query, items, getKey, renderItem, header, emptyState }) {
  const refreshControl = useRefreshControl(query.refetch)
  return (
    <QueryContent query={query} data={items}>
      {(data) => (
        <FlatList
          data={data}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          contentContainerClassName={`${COLUMN_CLASSES} grow gap-3 py-4`}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          ListHeaderComponent={header}
          ListEmptyComponent={
            emptyState && (
              <View className="grow justify-center">
                <StateMessage {...emptyState} />
              </View>
            )
          }
          {...getPagingProps(query)}
        />
      )}
    </QueryContent>
  )
}
