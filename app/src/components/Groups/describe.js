import { t } from 'i18next'
import moment from 'moment'
import { formatPauseEnd } from 'components/Control/describe'
import { formatClockTime } from 'format/time'

export const WEEK = [1, 2, 3, 4, 5, 6, 7]

export const dayName = (day, format = 'ddd') =>
  moment().isoWeekday(day).format(format)

const dayAfter = (day, steps) => ((day + steps + 6) % 7) + 1

/** `Sun–Thu`, `Fri, Sat` or `Every day`. A run of days may cross the week's end. */
export function describeDays(days) {
  if (WEEK.every((day) => days.includes(day))) return t('groups.everyDay')
  return WEEK.filter(
    (day) => days.includes(day) && !days.includes(dayAfter(day, -1))
  )
    .flatMap((first) => {
      const run = [first]
      while (days.includes(dayAfter(first, run.length)))
        run.push(dayAfter(first, run.length))
      const names = run.map((day) => dayName(day))
      return run.length > 2 ? `${names[0]}–${names.at(-1)}` : names
    })
    .join(', ')
}

export const describeSchedule = ({ days, from, to }) =>
  t('groups.schedule', {
    days: describeDays(days),
    from: formatClockTime(from),
    to: formatClockTime(to)
  })

/** One line on what a group is doing. `change` is its unconfirmed command's kind. */
export function describeGroup(group, timeZone) {
  const { paused, pauseReason, pausedUntil, deviceIds, change } = group
  if (change) return t(`control.changes.${change}`)
  if (!paused) return t('groups.devices', { count: deviceIds.length })
  const reason = pauseReason === 'bedtime' ? 'bedtime' : 'paused'
  if (!pausedUntil) return t(`groups.${reason}`)
  return t(`groups.${reason}Until`, { time: formatPauseEnd(group, timeZone) })
}
