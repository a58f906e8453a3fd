/** @jest-environment ./test/timeZoneEnvironment.js */
import fc from 'fast-check';
import { planReminders } from './reminderSchedule';

const MINUTE_MS = 60_000;
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 60 };
const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

// The dates precede week 53 and the new year, and the daylight saving changes
// of both hemispheres.
const launchTimesArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2026-12-20',
      '2027-03-08',
      '2027-03-25',
      '2027-08-28',
      '2027-10-20',
    ),
    fc.array(fc.nat(21 * 24 * 60), { minLength: 1, maxLength: 12 }),
  )
  .map(([date, minuteOffsets]) =>
    minuteOffsets
      .sort((first, second) => first - second)
      .map(minuteOffset => Date.parse(date) + minuteOffset * MINUTE_MS),
  );

/** Plans again at each launch, and returns every sent and scheduled time. */
function simulateLaunches(launchTimes) {
  let log = [];
  for (const now of launchTimes) {
    const sentReminders = log.filter(
      ({ scheduledFor }) => Date.parse(scheduledFor) <= now,
    );
    log = [...sentReminders, ...planReminders({ now, sentReminders })];
  }
  return log.map(reminder => new Date(reminder.scheduledFor));
}

function getLocalMonday(date) {
  const monday = new Date(date);
  monday.setDate(date.getDate() - ((date.getDay() + 6) % 7));
  return monday.toDateString();
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => global.setTimeZone(timeZone));

  it('schedules only in the hour after 15:00 local time', () => {
    const property = fc.property(launchTimesArbitrary, launchTimes => {
      const hours = simulateLaunches(launchTimes).map(date => date.getHours());

      expect(new Set(hours)).toEqual(new Set([15]));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the fullest week two reminders', () => {
    const property = fc.property(launchTimesArbitrary, launchTimes => {
      const mondays = simulateLaunches(launchTimes).map(getLocalMonday);
      const counts = mondays.map(
        monday => mondays.filter(other => other === monday).length,
      );

      expect(Math.max(...counts)).toBe(2);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('in Berlin', () => {
  beforeEach(() => global.setTimeZone('Europe/Berlin'));

  it('keeps the local time across the change to summer time', () => {
    const reminders = planReminders({
      now: '2027-03-26T12:00Z',
      sentReminders: [],
    });

    expect(
      reminders.slice(0, 2).map(({ scheduledFor }) => scheduledFor),
    ).toEqual(['2027-03-27T14:30:00.000Z', '2027-03-31T13:30:00.000Z']);
  });

  it('counts reminders sent in December against week 53 in January', () => {
    const sentReminders = [
      { id: '2026-12-29', weekKey: '2026-W53' },
      { id: '2026-12-30', weekKey: '2026-W53' },
    ];

    const [reminder] = planReminders({
      now: '2027-01-01T09:00Z',
      sentReminders,
    });

    expect(reminder).toMatchObject({ id: '2027-01-06', weekKey: '2027-W01' });
  });

  it('does not repeat a day that was sent in another time zone', () => {
    const sentReminders = [{ id: '2027-03-03', weekKey: '2027-W09' }];

    const [reminder] = planReminders({
      now: '2027-03-03T11:00Z',
      sentReminders,
    });

    expect(reminder.id).toBe('2027-03-06');
  });
});
