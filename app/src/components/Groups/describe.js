import { t } from 'i18next'
import moment from 'moment'
import { formatClockTime, formatUntil } from 'format/time'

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
export function describeGroup(
  { paused, pauseReason, pausedUntil, deviceIds, change },
  timeZone
) {
  if (change) return t(`control.changes.${change}`)
  if (!paused) return t('groups.devices', { count: deviceIds.length })
  const reason = pauseReason === 'bedtime' ? 'bedtime' : 'paused'
  if (!pausedUntil) return t(`groups.${reason}`)
  // A bedtime was set on the home's clock, so it is read on that one.
  const time = formatUntil(
    pausedUntil,
    reason === 'bedtime' ? timeZone : undefined
  )
  return t(`groups.${reason}Until`, { time })
}
