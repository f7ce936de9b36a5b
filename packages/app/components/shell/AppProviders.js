import { GestureRoot, getApiUrl } from '@demitasse/platform'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useState } from 'react'
import { Provider as StoreProvider } from 'react-redux'

import { PERSIST_OPTIONS } from '@/lib/api/query-client'
import { createRuntime } from '@/lib/runtime'
import { RuntimeContext } from '@/lib/runtime-context'

export function AppProviders({ apiUrl = getApiUrl(), pushChannel, children }) {
  const [runtime] = useState(() => createRuntime({ apiUrl, pushChannel }))
  return (
    <GestureRoot>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <PersistQueryClientProvider
            client={runtime.queryClient}
            persistOptions={{ ...PERSIST_OPTIONS, persister: runtime.persister }}
          >
            {children}
          </PersistQueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </GestureRoot>
  )
}
