import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderScreen';
import { SpecialHours } from './SpecialHours';

function renderRange(fields) {
  const range = { startDate: '2027-02-08', endDate: '2027-03-08', hours: '13:00-21:00', ...fields };
  return renderScreen(() => <SpecialHours range={range} />);
}

describe('SpecialHours', () => {
  it('gives the dates and the hours', async () => {
    await renderRange();

    expect(screen.getByText('8 February to 8 March')).toBeOnTheScreen();
    expect(screen.getByText('13:00 to 21:00')).toBeOnTheScreen();
  });

  it('gives one date for a single day', async () => {
    await renderRange({ endDate: '2027-02-08' });

    expect(screen.getByText('8 February')).toBeOnTheScreen();
  });

  it("translates a preset's label", async () => {
    await renderRange({ label: 'ساعات رمضان' });

    expect(screen.getByText(/Ramadan hours/)).toBeOnTheScreen();
  });

  it('names a closure that has no label', async () => {
    await renderRange({ hours: null });

    expect(screen.getByText(/Temporary closure/)).toBeOnTheScreen();
  });
});
