import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import { getLocalDate } from './dates';

dayjs.extend(isoWeek);

const MAX_REMINDERS_PER_WEEK = 2;
const SCHEDULED_WEEK_COUNT = 4;
const WEDNESDAY = 3;
const SATURDAY = 6;
// Early in the 15:00 to 18:00 window, because Android can deliver late.
const REMINDER_HOUR = 15;
const REMINDER_MINUTE = 30;

function getWeekKey(date) {
  return `${date.isoWeekYear()}-W${String(date.isoWeek()).padStart(2, '0')}`;
}

function planWeek(date, now, sentReminders) {
  const weekKey = getWeekKey(date);
  const sentIds = sentReminders
    .filter(reminder => reminder.weekKey === weekKey)
    .map(reminder => reminder.id);

  return [WEDNESDAY, SATURDAY]
    .map(weekday => date.isoWeekday(weekday))
    .filter(time => time.isAfter(now) && !sentIds.includes(getLocalDate(time)))
    .slice(0, Math.max(0, MAX_REMINDERS_PER_WEEK - sentIds.length))
    .map(time => ({
      id: getLocalDate(time),
      scheduledFor: time.toISOString(),
      weekKey,
    }));
}

/** Returns the reminders to schedule after `now`, in the local time zone. */
export function planReminders({ now, sentReminders }) {
  const today = dayjs(now)
    .hour(REMINDER_HOUR)
    .minute(REMINDER_MINUTE)
    .startOf('minute');

  return Array.from({ length: SCHEDULED_WEEK_COUNT }, (_, weekIndex) =>
    planWeek(today.add(weekIndex, 'week'), now, sentReminders),
  ).flat();
}
