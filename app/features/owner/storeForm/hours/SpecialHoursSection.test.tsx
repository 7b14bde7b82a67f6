import { screen } from '@testing-library/react-native';

import { fillFields, pickDate, pressControl } from '../../../../../test/interactions';
import { advanceTime } from '../../../../../test/launch';
import { createProblemReply, mockApi } from '../../../../../test/mockApi';
import { renderStoreForm, saveStoreForm } from '../../../../../test/storeForm';

// The tests' date is 2027-02-12.
const RAMADAN = { startDate: '2027-02-08', endDate: '2027-03-08' };
const EID = { startDate: '2027-03-09', endDate: '2027-03-11' };
const STORED_RANGES = [
  { ...RAMADAN, label: 'Late nights', hours: '17:00-04:00' },
  { ...EID, hours: null },
];

function mockHolidays() {
  mockApi.onGet('/holidays').reply(200, {
    data: [
      { name: 'ramadan', ...RAMADAN },
      { name: 'eid_al_fitr', ...EID },
    ],
  });
}

async function addPreset(name, storeFields) {
  mockHolidays();
  await renderStoreForm(storeFields);
  await pressControl('Special hours');
  await pressControl(name);
}

describe('special hours in the store form', () => {
  it('saves the Ramadan preset with the typed hours', async () => {
    await addPreset('Ramadan hours');

    await fillFields({ 'Ramadan hours, opening time 1': '١٧', 'Ramadan hours, closing time 1': '4' });

    expect((await saveStoreForm()).specialHours).toEqual([
      { ...RAMADAN, label: 'Ramadan hours', hours: '17:00-04:00' },
    ]);
  });

  it('requires the hours of the Ramadan preset', async () => {
    await addPreset('Ramadan hours');

    expect(await saveStoreForm()).toBeUndefined();
    expect(screen.getByText(/Enter two different times/)).toBeOnTheScreen();
  });

  it('does not offer a holiday twice', async () => {
    await addPreset('Ramadan hours');

    expect(screen.queryByRole('button', { name: 'Ramadan hours' })).not.toBeOnTheScreen();
  });

  it('saves an Eid as closed, with an edited first day', async () => {
    await addPreset('Eid al-Fitr');

    await pickDate('First day', '2027-03-10');

    expect((await saveStoreForm()).specialHours).toMatchObject([{ ...EID, startDate: '2027-03-10', hours: null }]);
  });

  it('closes from today until the picked day', async () => {
    await addPreset('Closed until…');

    await pickDate('Last day', '2027-03-05');

    expect((await saveStoreForm()).specialHours).toEqual([
      { startDate: '2027-02-12', endDate: '2027-03-05', hours: null },
    ]);
  });

  it('moves the last day when the first day passes it', async () => {
    await addPreset('Closed until…');

    await pickDate('First day', '2027-04-01');

    expect((await saveStoreForm()).specialHours).toMatchObject([{ startDate: '2027-04-01', endDate: '2027-04-01' }]);
  });

  it('drops a range that has ended when another is added', async () => {
    await addPreset('Eid al-Fitr', { specialHours: [{ startDate: '2026-12-24', endDate: '2026-12-26', hours: null }] });

    expect((await saveStoreForm()).specialHours).toMatchObject([EID]);
  });

  it.each([
    ['Late nights', STORED_RANGES[1]],
    ['Temporary closure', STORED_RANGES[0]],
  ])('removes only the range "%s"', async (title, expectedRange) => {
    await renderStoreForm({ specialHours: STORED_RANGES });

    await pressControl(`Remove ${title}`);

    expect((await saveStoreForm()).specialHours).toEqual([expectedRange]);
  });

  it.each([
    ['specialHours.1.startDate', 'dates_overlap', 'These dates overlap other special hours.'],
    ['hours.fri', 'hours_overlap', 'These periods overlap. Change or remove one.'],
  ])("shows the server's error at %s", async (path, code, expectedMessage) => {
    await renderStoreForm({ specialHours: STORED_RANGES });
    mockApi.onPatch('/stores/store-1').reply(...createProblemReply(422, 'validation_failed', [{ path, code }]));

    await saveStoreForm();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers to load the holidays again after a failure', async () => {
    mockApi.onGet('/holidays').reply(500);
    await renderStoreForm({ specialHours: STORED_RANGES });
    await advanceTime();
    mockHolidays();

    await pressControl('Load the Ramadan and Eid dates');

    expect(screen.getByRole('button', { name: 'Eid al-Fitr' })).toBeOnTheScreen();
  });
});
