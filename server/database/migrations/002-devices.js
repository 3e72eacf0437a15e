import { sql } from 'kysely'
import { belongsTo, flag, notNull } from '../columns.js'

export async function up({ schema }) {
  // `name` and `type` are a person's own, and null until one is given.
  // `stale` says that the router fell silent while the device was online.
  await schema
    .createTable('devices')
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('mac', 'text', notNull)
    .addColumn('name', 'text')
    .addColumn('type', 'text')
    .addColumn('maker', 'text')
    .addColumn('hostname', 'text')
    .addColumn('vendorClass', 'text')
    .addColumn('dhcpOptions', 'text')
    .addColumn('ipv4', 'text')
    .addColumn('ipv6', 'text', notNull)
    .addColumn('online', 'integer', flag)
    .addColumn('stale', 'integer', flag)
    .addColumn('guest', 'integer', flag)
    .addColumn('protected', 'integer', flag)
    .addColumn('resemblesId', 'text')
    .addColumn('announceAt', 'bigint')
    .addColumn('firstSeenAt', 'bigint', notNull)
    .addColumn('lastSeenAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('devices_key', ['networkId', 'mac'])
    .execute()
  await schema
    .createIndex('devices_announceAt')
    .on('devices')
    .column('announceAt')
    .where(sql.ref('announceAt'), 'is not', null)
    .execute()

  // The devices that each point last said were its own, as one JSON value.
  await schema
    .createTable('claims')
    .addColumn('pointId', 'text', (column) =>
      belongsTo('points')(column).primaryKey()
    )
    .addColumn('clients', 'text', notNull)
    .execute()

  // By MAC, so that a home's totals outlive a forgotten device. The key leads
  // with the hour, so a read touches its own range and none of the history.
  await schema
    .createTable('usageHours')
    .addColumn('networkId', 'text', belongsTo('networks'))
    .addColumn('hour', 'bigint', notNull)
    .addColumn('mac', 'text', notNull)
    .addColumn('epoch', 'text', notNull)
    .addColumn('bytesDown', 'bigint', notNull)
    .addColumn('bytesUp', 'bigint', notNull)
    .addPrimaryKeyConstraint('usageHours_key', [
      'networkId',
      'hour',
      'mac',
      'epoch'
    ])
    .execute()
}
