import { DAY, HOUR, MINUTE } from './limits.js'
import { instantOf, wallMidnight } from './time.js'

// Far enough back for a priority that began before midnight, and far enough
// ahead to hold a weekly schedule's next start.
const DAYS_BACK = 2
const DAYS_AHEAD = 8

const sinceMidnight = (time) => time.slice(0, 2) * HOUR + time.slice(3) * MINUTE

/** Each bedtime around `now` as `[start, end)`, earliest first. They may overlap. */
export function bedtimes(schedules, timeZone, now) {
  if (schedules.length === 0) return []
  const today = wallMidnight(now, timeZone)
  const spans = []
  for (let day = -DAYS_BACK; day <= DAYS_AHEAD; day++) {
    const midnight = today + day * DAY
    const weekday = new Date(midnight).getUTCDay() || 7
    for (const { days, from, to } of schedules) {
      if (!days.includes(weekday)) continue
      const start = instantOf(midnight + sinceMidnight(from), timeZone)
      const endDay = to < from ? midnight + DAY : midnight
      const end = instantOf(endDay + sinceMidnight(to), timeZone)
      if (start < end) spans.push([start, end])
    }
  }
  return spans.sort(byStart)
}

export const byStart = (a, b) => a[0] - b[0]

/** Follows sorted, touching spans from an instant to the first gap. */
export const firstGap = (spans, instant) =>
  spans.reduce(
    (gap, [start, end]) => (start <= gap && end > gap ? end : gap),
    instant
  )
