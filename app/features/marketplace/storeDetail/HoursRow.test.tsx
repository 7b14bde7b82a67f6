import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { HoursRow } from './HoursRow';

// The fixture's status is that of Friday, 2027-02-12.
function renderRow(storeFields) {
  return renderScreen(() => <HoursRow store={buildStore(storeFields)} />);
}

describe('HoursRow', () => {
  it.each([
    [{ thu: '18:00-04:00' }, 'Today until 04:00'],
    [{ thu: '18:00-04:00', fri: '12:00-22:00' }, 'Today until 04:00, 12:00 to 22:00'],
  ])('describes %j on Friday at 01:30 as "%s"', async (hours, expectedText) => {
    jest.setSystemTime(new Date('2027-02-12T01:30:00+01:00'));
    const nextChange = { at: '2027-02-12T03:00:00Z', weekday: 'fri', time: '04:00' };

    await renderRow({ hours, openStatus: { ...buildStore().openStatus, nextChange } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("gives today's special hours", async () => {
    await renderRow({ specialHours: [{ startDate: '2027-02-08', endDate: '2027-03-08', hours: '12:00-23:00' }] });

    expect(screen.getByText('Today 12:00 to 23:00')).toBeOnTheScreen();
  });

  it('gives special hours on those of the next seven days that have them', async () => {
    await renderRow({ specialHours: [{ startDate: '2027-02-16', endDate: '2027-03-08', hours: '17:00-04:00' }] });

    await pressControl(/Today/);

    expect(screen.getAllByText('17:00 to 04:00')).toHaveLength(3);
  });
});
