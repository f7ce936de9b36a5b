import { buildSearchText, LIMITS, splitSearchTerms } from '@demitasse/core'
import { useState } from 'react'
import { View } from 'react-native'
import { useDebounce } from 'use-debounce'

import { MemberRow } from '@/components/profile/MemberRow'
import { COLUMN_CLASSES, Input, PagedList, Screen } from '@/components/ui'
import { useCachedConnections } from '@/lib/api/cached-connections'
import { useApiList } from '@/lib/api/hooks'

const SEARCH_DELAY_MS = 200
const EMPTY_STATE = {
  icon: 'book-open',
  title: 'No connections yet',
  message: 'After a call, send a request. People who accept show here.',
}
const NO_RESULTS_STATE = {
  icon: 'search',
  title: 'Nobody found',
  message: 'Try a name, role, company, interest or focus.',
}

function filterConnections(connections, searchText) {
  const terms = splitSearchTerms(searchText)
  return connections.filter(({ member }) => {
    const memberText = buildSearchText(member)
    return terms.every((term) => memberText.includes(term))
  })
}

export function DirectoryScreen() {
  const [inputText, setInputText] = useState('')
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DELAY_MS)
  const query = useApiList('listConnections', searchText ? { query: { q: searchText } } : undefined)
  const cachedConnections = useCachedConnections()

  // Cached connections answer a search while the server is slow or unreachable.
  function getItems() {
    if (query.data || !searchText) return query.data
    const cachedMatches = filterConnections(cachedConnections, searchText)
    return cachedMatches.length > 0 || query.isError ? cachedMatches : undefined
  }

  return (
    <Screen isTab title="Directory" caption="People you are connected with">
      <View className={`${COLUMN_CLASSES} pt-4`}>
        <Input
          label="Search connections"
          placeholder="Search name, role, interest…"
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          maxLength={LIMITS.searchQueryLength}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      <PagedList
        query={query}
        items={getItems()}
        getKey={(connection) => connection.pairId}
        emptyState={searchText ? NO_RESULTS_STATE : EMPTY_STATE}
        renderItem={({ member }) => <MemberRow member={member} />}
      />
    </Screen>
  )
}
