// `npm start`: sets the clone up, then runs `homewifi` with its data in .data/.
import { join } from 'node:path'
import { ROOT, setUp } from './setup.js'

await setUp('start')
process.argv.splice(2, 0, '--data', join(ROOT, '.data'))
await import('../bin/homewifi.js')
