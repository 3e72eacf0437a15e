// What `npm test` runs. A job is one process: `{name, command, cwd?, env?}`.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './setup.js'

const tool = (name, ...args) => [join(ROOT, 'node_modules/.bin', name), ...args]

const nodeTests = (folder, { env, note = '' } = {}) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .sort()
    .map((file) => join(folder, file))
    .map((path) => ({
      name: path + note,
      command: [process.execPath, '--test', '--test-reporter=spec', path],
      env
    }))

/** The parts by name. The slowest come first, so that they start first. */
export const PARTS = {
  radio: nodeTests('tests/radio'),
  package: nodeTests('tests/package'),
  phone: nodeTests('tests/phone'),
  acceptance: nodeTests('tests/acceptance'),
  network: nodeTests('tests/network'),
  faults: nodeTests('tests/faults'),
  formats: nodeTests('tests/formats'),
  app: [
    {
      name: 'Jest',
      command: tool('jest', '--ci', '--maxWorkers=2'),
      cwd: join(ROOT, 'app')
    }
  ],
  lint: [
    { name: 'ESLint', command: tool('eslint', '--max-warnings=0', '.') },
    { name: 'Prettier', command: tool('prettier', '--check', '.') }
  ],
  lab: nodeTests('lab/test'),
  server: nodeTests('server/test'),
  postgres: nodeTests('server/test', {
    env: { HOMEWIFI_TEST_DATABASE: 'postgres' },
    note: ' on PostgreSQL'
  }),
  agent: nodeTests('agent/test'),
  protocol: nodeTests('protocol/test')
}
