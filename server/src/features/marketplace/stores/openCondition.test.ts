import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';

import { ALWAYS_OPEN, insertUnindexedStores } from '../../../../test/factories/storeRows.ts';
import { database } from '../../../../test/testServer.ts';
import { addDays, MS_PER_DAY, MS_PER_MINUTE } from '../../../localTime.ts';
import { buildOpenCondition } from './openCondition.ts';
import { WEEKDAYS } from './openingHours.ts';
import { computeOpenStatus } from './openStatus.ts';

const SEED = 20270208;
const STORE_COUNT = 40;
/** Every generated time, and every offset of these zones, is a multiple of it. */
const STEP_MS = 30 * MS_PER_MINUTE;
const WINDOW_DAY_COUNT = 12;

const timeArbitrary = fc
  .oneof(fc.nat(47), fc.nat(7))
  .map(stepIndex => new Date(stepIndex * STEP_MS).toISOString().slice(11, 16));
const periodArbitrary = fc.uniqueArray(timeArbitrary, { minLength: 2, maxLength: 2 }).map(times => times.join('-'));
const dayHoursArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.array(periodArbitrary, { minLength: 1, maxLength: 2 }).map(periods => periods.join(',')) },
  { weight: 1, arbitrary: fc.constant('00:00-24:00') },
);
const weeklyHoursArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.dictionary(fc.constantFrom(...WEEKDAYS), dayHoursArbitrary, { noNullPrototype: true }) },
  { weight: 1, arbitrary: fc.constantFrom({}, ALWAYS_OPEN) },
);

function createSpecialHoursArbitrary(firstDate) {
  const rangeArbitrary = fc.tuple(fc.nat(3), fc.nat(4), fc.option(dayHoursArbitrary, { freq: 3 }));
  return fc.array(rangeArbitrary, { maxLength: 3 }).map(samples => {
    const ranges = [];
    for (const [gapDayCount, extraDayCount, hours] of samples) {
      const startDate = addDays(ranges.at(-1)?.endDate ?? firstDate, gapDayCount + 1);
      ranges.push({ startDate, endDate: addDays(startDate, extraDayCount), hours });
    }
    return ranges.toReversed();
  });
}

/** States the rule directly on the strings, independently of schedule.ts. */
function isOpenByDefinition({ hours, specialHours }, { time, today, yesterday }) {
  function listPeriods({ date, weekday }) {
    const range = specialHours.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
    return (range ? range.hours : hours[weekday])?.split(',').map(period => period.split('-')) ?? [];
  }
  return (
    listPeriods(today).some(([start, end]) => start <= time && (time < end || end < start)) ||
    listPeriods(yesterday).some(([start, end]) => end < start && time < end)
  );
}

function readWallClock(instant, timeZone) {
  const [date, time] = moment.tz(instant, timeZone).format('YYYY-MM-DD HH:mm').split(' ');
  const describeDay = date => ({ date, weekday: WEEKDAYS[moment.utc(date).isoWeekday() - 1] });
  return { time, today: describeDay(date), yesterday: describeDay(addDays(date, -1)) };
}

describe.each([
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['Asia/Beirut', '2027-03-28'],
  ['Asia/Beirut', '2027-10-31'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
])('random hours in %s around the clock change of %s', (timeZone, changeDate) => {
  const firstDate = addDays(changeDate, -WINDOW_DAY_COUNT / 2);
  const storeArbitrary = fc.record({
    id: fc.uuid({ version: 4 }),
    timeZone: fc.constant(timeZone),
    hours: weeklyHoursArbitrary,
    specialHours: createSpecialHoursArbitrary(firstDate),
  });
  const stores = fc.sample(fc.noBias(storeArbitrary), { seed: SEED, numRuns: STORE_COUNT });
  const instants = Array.from(
    { length: (WINDOW_DAY_COUNT * MS_PER_DAY) / STEP_MS },
    (_, index) => new Date(Date.parse(firstDate) + index * STEP_MS),
  );

  it('give the same result in the SQL filter and the status', async () => {
    await insertUnindexedStores(stores);

    for (const instant of instants) {
      const rows = await database.selectFrom('stores').select('id').where(buildOpenCondition(instant)).execute();

      const openStores = stores.filter(store => computeOpenStatus(store, instant)?.isOpen);
      expect(rows.map(row => row.id).toSorted(), instant.toISOString()).toEqual(
        openStores.map(store => store.id).toSorted(),
      );
    }
  });

  it('give the status that the rule defines', () => {
    const wallClocks = instants.map(instant => readWallClock(instant, timeZone));

    for (const store of stores) {
      const openFlags = instants.map(instant => computeOpenStatus(store, instant)?.isOpen ?? false);

      expect(openFlags, JSON.stringify(store)).toEqual(
        wallClocks.map(wallClock => isOpenByDefinition(store, wallClock)),
      );
    }
  });

  it('change their status at nextChange and not before', () => {
    for (const store of stores.filter(({ hours }) => Object.keys(hours).length > 0)) {
      const statuses = instants.map(instant => computeOpenStatus(store, instant));

      const changeTimes = statuses.map(({ nextChange }) =>
        nextChange?.at <= instants.at(-1) ? nextChange.at : undefined,
      );
      const expectedTimes = statuses.map(({ isOpen }, index) =>
        instants.find((_, laterIndex) => laterIndex > index && statuses[laterIndex].isOpen !== isOpen),
      );
      expect(changeTimes, JSON.stringify(store)).toEqual(expectedTimes);
    }
  });
});
