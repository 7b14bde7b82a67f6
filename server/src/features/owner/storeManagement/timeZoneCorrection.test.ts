import { describe, expect, it } from 'vitest';

import { insertOffers, insertUnindexedStores } from '../../../../test/factories/storeRows.ts';
import { database, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { CORRECTION_BATCH_SIZE, enqueueTimeZoneCorrectionIfOutdated } from './timeZoneCorrection.ts';
import { lookUpTimeZone } from './timeZoneLookup.ts';

const MISPLACED_TORNIO = { lat: 65.8481, lng: 24.1466, timeZone: 'Europe/Stockholm' };

async function runStartupCorrection() {
  await enqueueTimeZoneCorrectionIfOutdated(database);
  await runQueuedJobs();
}

async function listStoredTimeZones() {
  const stores = await database.selectFrom('stores').select('timeZone').distinct().execute();
  return stores.map(store => store.timeZone);
}

describe('lookUpTimeZone', () => {
  it.each([
    ['Tornio', 'Europe/Helsinki', 65.8481, 24.1466],
    ['Haparanda', 'Europe/Stockholm', 65.8355, 24.1368],
    ['Taba', 'Africa/Cairo', 29.4925, 34.8969],
    ['Aqaba', 'Asia/Amman', 29.5267, 35.0078],
    ['the Gulf of Guinea', 'Etc/GMT', 0, 0],
  ])('gives %s the zone %s', (_name, expectedTimeZone, lat, lng) => {
    expect(lookUpTimeZone(lat, lng)).toBe(expectedTimeZone);
  });
});

describe('the time zone correction at startup', () => {
  it('corrects the stores of more than one batch', async () => {
    await insertUnindexedStores(Array(CORRECTION_BATCH_SIZE + 1).fill(MISPLACED_TORNIO));

    await runStartupCorrection();

    expect(await listStoredTimeZones()).toEqual(['Europe/Helsinki']);
  });

  it('keeps the last day of an offer', async () => {
    setCurrentTime('2027-03-02T12:00Z');
    const stores = await insertUnindexedStores([MISPLACED_TORNIO]);
    await insertOffers(stores, { startsAt: '2027-03-01T00:00+01:00', endsAt: '2027-03-09T00:00+01:00' });

    await runStartupCorrection();

    const offer = await database.selectFrom('offers').select('endsAt').executeTakeFirst();
    expect(offer.endsAt).toEqual(new Date('2027-03-09T00:00+02:00'));
  });

  it('does not run again with the same borders', async () => {
    await runStartupCorrection();
    await insertUnindexedStores([MISPLACED_TORNIO]);

    await runStartupCorrection();

    expect(await listStoredTimeZones()).toEqual(['Europe/Stockholm']);
  });
});
