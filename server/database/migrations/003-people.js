import { belongsTo, flag, notNull, primaryKey } from '../columns.js'

export async function up({ schema }) {
  const index = (table, column) =>
    schema.createIndex(`${table}_${column}`).on(table).column(column).execute()

  // An invite's id is its secret: it is found by its hash, and kept sealed so
  // that the owner can show it again.
  await schema
    .createTable('invites')
    .addColumn('idHash', 'text', primaryKey)
    .addColumn('sealedId', 'text', notNull)
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('email', 'text', notNull)
    .addColumn('status', 'text', notNull)
    .addColumn('acceptedBy', 'text')
    .addColumn('expiresAt', 'bigint', notNull)
    .execute()
  await index('invites', 'networkId')

  await schema
    .createTable('notices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('kind', 'text', notNull)
    .addColumn('details', 'text', notNull)
    .addColumn('deviceId', 'text')
    .addColumn('subject', 'text')
    .addColumn('urgent', 'integer', flag)
    .addColumn('createdAt', 'bigint', notNull)
    .execute()
  await index('notices', 'networkId')
  await schema
    .alterTable('users')
    .addColumn('noticesSeenAt', 'bigint', (column) =>
      column.notNull().defaultTo(0)
    )
    .execute()

  await schema
    .createTable('insights')
    .addColumn('id', 'text', primaryKey)
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('kind', 'text', notNull)
    .addColumn('subjectId', 'text')
    .addColumn('text', 'text', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('dismissedAt', 'bigint')
    .execute()
  await index('insights', 'networkId')
}
