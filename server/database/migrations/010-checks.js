import { belongsTo, flag, notNull, primaryKey } from '../columns.js'

export async function up({ schema }) {
  // `details` holds the fields of the row that no query looks at.
  await schema
    .createTable('checks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('startedBy', 'text', (column) =>
      column.references('users.id').onDelete('set null')
    )
    .addColumn('nightly', 'integer', flag)
    .addColumn('status', 'text', notNull)
    .addColumn('startedAt', 'bigint', notNull)
    .addColumn('finishedAt', 'bigint')
    .addColumn('downMbps', 'double precision')
    .addColumn('upMbps', 'double precision')
    .addColumn('details', 'text', notNull)
    .execute()
  await schema
    .createIndex('checks_networkId_startedAt')
    .on('checks')
    .columns(['networkId', 'startedAt'])
    .unique()
    .execute()
  await schema
    .createIndex('checks_networkId_status_startedAt')
    .on('checks')
    .columns(['networkId', 'status', 'startedAt'])
    .execute()
  await schema
    .createIndex('checks_startedBy')
    .on('checks')
    .columns(['startedBy'])
    .execute()

  // The check that each home is running. It is a table of its own, so that its
  // key allows one at a time and sweeps never read the history.
  await schema
    .createTable('checkRuns')
    .addColumn('networkId', 'text', (column) =>
      belongsTo('networks')(column).primaryKey()
    )
    .addColumn('checkId', 'text', notNull)
    .addColumn('commandId', 'text', notNull)
    .addColumn('testServerUrl', 'text')
    .addColumn('startedAt', 'bigint', notNull)
    .addColumn('heardAt', 'bigint')
    .addColumn('admittedAt', 'bigint')
    .execute()

  await schema.alterTable('networks').addColumn('nightlyAt', 'bigint').execute()
  await schema
    .createIndex('networks_nightlyCheck_nightlyAt')
    .on('networks')
    .columns(['nightlyCheck', 'nightlyAt'])
    .execute()
}
