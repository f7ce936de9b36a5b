import { COLORS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'
import { ActivityIndicator, View } from 'react-native'

import { isRefusal } from '@/lib/api/query-client'

import { Button } from './Button'
import { StateMessage } from './StateMessage'

// Also fits a damaged link, whose own error names a request field.
const DEFAULT_REFUSAL_MESSAGE = new ApiError('not_found').message

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" color={COLORS.accent} className="p-4" />
}

function LoadFailure({ error, refusalMessage = DEFAULT_REFUSAL_MESSAGE, onRetry }) {
  if (isRefusal(error)) {
    return <StateMessage icon="slash" title="Not available" message={refusalMessage} />
  }
  return (
    <StateMessage icon="cloud-off" title="This did not load" message={error.message}>
      <Button
        variant="secondary"
        icon="refresh-cw"
        label="Try again"
        onPress={onRetry}
        className="mt-2"
      />
    </StateMessage>
  )
}

/** Renders `children(data)`, or the query's loading or error state. Cached data outlasts an outage. */
export function QueryContent({ query, data = query.data, refusalMessage, children }) {
  if (data !== undefined && !isRefusal(query.error)) return children(data)
  return (
    <View className="grow justify-center p-gutter">
      {query.error ? (
        <LoadFailure error={query.error} refusalMessage={refusalMessage} onRetry={query.refetch} />
      ) : (
        <Spinner />
      )}
    </View>
  )
}
