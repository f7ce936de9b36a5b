import { SectionList, View } from 'react-native'

import { useRuntime } from '@/lib/runtime-context'

import { getPagingProps, NextPageControl, useRefreshControl } from './PagedList'
import { QueryContent } from './QueryContent'
import { COLUMN_CLASSES } from './Screen'
import { Section } from './Section'

function Row({ children }) {
  return <View className={`${COLUMN_CLASSES} pt-3`}>{children}</View>
}

function SectionFooter({ section: { query, content, emptyContent } }) {
  if (!query) return <Row>{content}</Row>
  return (
    <QueryContent query={query}>
      {(items) =>
        items.length > 0 ? <NextPageControl query={query} /> : <Row>{emptyContent}</Row>
      }
    </QueryContent>
  )
}

function buildListSection(section) {
  return {
    ...section,
    key: section.title,
    data: section.query?.data ?? [],
    keyExtractor: section.getKey,
    renderItem: ({ item }) => <Row>{section.renderItem(item)}</Row>,
  }
}

/**
 * One virtualized list of `sections` under `header`. A section has a `title`, an optional `action`,
 * and either fixed `content` or a `useApiList` `query` with `renderItem`, `getKey` and
 * `emptyContent`. The last section needs a query, and loads its next page on scroll.
 */
export function PagedSections({ header, sections }) {
  const { queryClient } = useRuntime()
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries())
  return (
    <SectionList
      {...getPagingProps(sections.at(-1).query)}
      sections={sections.map(buildListSection)}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      ListHeaderComponent={<View className={`${COLUMN_CLASSES} gap-4 pt-gutter`}>{header}</View>}
      ListFooterComponent={<View className="h-gutter" />}
      renderSectionHeader={({ section }) => (
        <Row>
          <Section title={section.title} action={section.action} />
        </Row>
      )}
      renderSectionFooter={({ section }) => <SectionFooter section={section} />}
    />
  )
}
