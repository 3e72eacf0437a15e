import { t } from 'i18next'
import moment from 'moment'
import { DAY, MINUTE } from '#protocol/limits.js'
import { offsetAt } from '#protocol/time.js'
import { serverNow } from 'store/clock'

const hour12 = !new Date(2000, 0, 1, 13).toLocaleTimeString().includes('13')
const CLOCK = hour12 ? 'h:mm A' : 'H:mm'

/** A moment on the phone's clock, or on the home's when given its time zone. */
export function at(time, timeZone) {
  const instant = moment(time)
  return timeZone
    ? instant.utcOffset(offsetAt(+instant, timeZone) / MINUTE)
    : instant
}

export const formatClock = (time, timeZone) => at(time, timeZone).format(CLOCK)

/** A schedule's `HH:mm`, as the phone writes times. */
export const formatClockTime = (text) => moment.utc(text, 'HH:mm').format(CLOCK)

export function formatHour(time, timeZone) {
  return at(time, timeZone).format(hour12 ? 'h A' : CLOCK)
}

/** An end time: the clock alone within a day, and with its weekday after that. */
export function formatUntil(time, timeZone) {
  const soon = +moment(time) - serverNow() < DAY
  return at(time, timeZone).format(soon ? CLOCK : `ddd ${CLOCK}`)
}

/** `Today`, `Yesterday`, `Jan 5` or `Jan 5, 2026`. */
export function formatDay(time, timeZone) {
  const day = at(time, timeZone)
  const today = at(serverNow(), timeZone)
  const same = (unit) => day.format(unit) === today.format(unit)
  if (same('L')) return t('common.today')
  if (day.format('L') === today.clone().subtract(1, 'day').format('L'))
    return t('common.yesterday')
  return day.format(same('YYYY') ? 'MMM D' : 'll')
}

export const formatDateTime = (time, timeZone) =>
  `${formatDay(time, timeZone)}, ${formatClock(time, timeZone)}`

export const formatAgo = (time) =>
  moment(Math.min(+moment(time), serverNow() - 1)).from(serverNow())

/** `30 minutes` or `2 hours`. */
export const formatMinutes = (minutes) =>
  minutes % 60 === 0
    ? t('common.hours', { count: minutes / 60 })
    : t('common.minutes', { count: minutes })
