import { sql } from 'kysely'
import { belongsTo, flag, notNull, primaryKey } from '../columns.js'

const unique = (column) => column.unique()

export async function up({ schema }) {
  const index = (table, ...columns) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns)

  await schema
    .createTable('settings')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', notNull)
    .execute()

  await schema
    .createTable('jobs')
    .addColumn('name', 'text', primaryKey)
    .addColumn('ranAt', 'bigint', notNull)
    .execute()

  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('displayName', 'text', notNull)
    .addColumn('email', 'text', notNull)
    .addColumn('pushToken', 'text')
    .addColumn('notify', 'text', notNull)
    .addColumn('keyHash', 'text', (column) => column.notNull().unique())
    .addColumn('nextKeyHash', 'text', unique)
    .addColumn('createdAt', 'bigint', notNull)
    .execute()

  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'bigint', notNull)
    .execute()
  await index('tokens', 'userId').execute()

  await schema
    .createTable('networks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', belongsTo('users'))
    .addColumn('name', 'text', notNull)
    .addColumn('ssid', 'text', notNull)
    .addColumn('status', 'text', notNull)
    .addColumn('internet', 'integer', flag)
    .addColumn('timeZone', 'text', notNull)
    .addColumn('revision', 'bigint', notNull)
    .addColumn('state', 'text', notNull)
    .addColumn('nextChangeAt', 'bigint')
    .addColumn('lineSpeed', 'text')
    .addColumn('testServerUrl', 'text')
    .addColumn('nightlyCheck', 'integer')
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('setUpAt', 'bigint')
    .addColumn('writes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute()
  await index('networks', 'ownerId').execute()
  await index('networks', 'nextChangeAt').execute()

  await schema
    .createTable('memberships')
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('role', 'text', notNull)
    .addColumn('addedAt', 'bigint', notNull)
    .addColumn('suspended', 'integer', flag)
    .addPrimaryKeyConstraint('memberships_key', ['networkId', 'userId'])
    .execute()
  await index('memberships', 'userId').execute()

  // A draft has a token. Its first hello trades that for a credential.
  await schema
    .createTable('points')
    .addColumn('id', 'text', primaryKey)
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('role', 'text', notNull)
    .addColumn('tokenHash', 'text', unique)
    .addColumn('credentialHash', 'text', unique)
    .addColumn('setupCode', 'text')
    .addColumn('serial', 'text')
    .addColumn('room', 'text')
    .addColumn('firmware', 'text')
    .addColumn('macs', 'text')
    .addColumn('health', 'text')
    .addColumn('online', 'integer', flag)
    .addColumn('outdated', 'integer', flag)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('createdAt', 'bigint', notNull)
    .execute()
  await index('points', 'networkId').execute()

  // `sealed` holds an unfinished command's whole payload and, once it is sent,
  // the state that it leads to. `position` orders a network's commands.
  await schema
    .createTable('commands')
    .addColumn('id', 'text', primaryKey)
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('position', 'bigint', notNull)
    .addColumn('kind', 'text', notNull)
    .addColumn('payload', 'text', notNull)
    .addColumn('sealed', 'text')
    .addColumn('status', 'text', notNull)
    .addColumn('revision', 'bigint')
    .addColumn('error', 'text')
    .addColumn('message', 'text')
    .addColumn('requestId', 'text')
    .addColumn('createdBy', 'text', (column) =>
      column.references('users.id').onDelete('set null')
    )
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('deadline', 'bigint', notNull)
    .addColumn('finishedAt', 'bigint')
    .execute()
  await index('commands', 'networkId', 'position').execute()
  await index('commands', 'networkId', 'requestId').unique().execute()
  await index('commands', 'createdBy').execute()
  await index('commands', 'networkId', 'finishedAt', 'deadline')
    .where(sql.ref('finishedAt'), 'is', null)
    .execute()

  // All that is kept of a removed point, so that it is reset when it returns.
  await schema
    .createTable('tombstones')
    .addColumn('credentialHash', 'text', primaryKey)
    .addColumn('resetsLast', 'integer', flag)
    .execute()
}
