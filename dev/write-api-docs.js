import { writeFile } from 'node:fs/promises'

import { buildApiDocs } from './lib/api-docs.js'

for (const [url, contents] of buildApiDocs()) await writeFile(url, contents)
