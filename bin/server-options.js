// Where a server keeps its data, for `serve` and the operator's tools alike.
import { homedir } from 'node:os'
import { join } from 'node:path'
import { Option } from 'commander'

export const dataOption = () =>
  new Option('--data <dir>', 'the folder of the embedded database and its key')
    .env('HOMEWIFI_DATA')
    .default(join(homedir(), '.homewifi'))

export const databaseOption = () =>
  new Option(
    '--database <url>',
    'use PostgreSQL, with the key in HOMEWIFI_SECRET_KEY'
  ).env('HOMEWIFI_DATABASE')

export const secretKey = () => process.env.HOMEWIFI_SECRET_KEY
