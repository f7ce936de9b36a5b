import { LIMITS } from '@demitasse/core'
import { View } from 'react-native'

import { Card, ListRow, Text } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'

const CHART_HEIGHT = 56
const MINIMUM_BAR_HEIGHT = 3
const AXIS_HOURS = [0, 6, 12, 18, 24]

const formatHour = (hour) => String(hour).padStart(2, '0')

/** Renders nothing until the pool has enough history. */
export function BusyHoursCard({ chapterId }) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  const busyHours = useApiQuery('getBusyHours', { query: { chapterId, timeZone } }).data?.busyHours
  if (!busyHours) return null

  const { searchCounts, peakHour } = busyHours
  return (
    <Card>
      <ListRow
        surface="none"
        icon="bar-chart-2"
        title={`Busiest around ${formatHour(peakHour)}:00`}
        caption={`Searches over the last ${LIMITS.busyHoursDays} days, your time`}
      />
      <View aria-hidden className="gap-1.5">
        <View className="flex-row items-end gap-0.5" style={{ height: CHART_HEIGHT }}>
          {searchCounts.map((count, hour) => (
            <View
              key={hour}
              className={`flex-1 rounded-sm ${hour === peakHour ? 'bg-accent' : 'bg-track'}`}
              style={{
                height: Math.max(
                  MINIMUM_BAR_HEIGHT,
                  (CHART_HEIGHT * count) / searchCounts[peakHour],
                ),
              }}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          {AXIS_HOURS.map((hour) => (
            <Text key={hour} variant="caption" color="muted">
              {formatHour(hour)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  )
}
