import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressControl } from '../../../../../test/interactions';
import { advanceTime } from '../../../../../test/launch';
import { renderStoreForm, saveStoreForm } from '../../../../../test/storeForm';

function typePeriod(weekday, number, start, end) {
  return fillFields({ [`${weekday}, opening time ${number}`]: start, [`${weekday}, closing time ${number}`]: end });
}

function toggleDay(name) {
  return pressControl(name, 'switch');
}

describe('opening hours', () => {
  beforeEach(() => renderStoreForm({ hours: { fri: '08:00-13:00' } }));

  it('saves no days when every day is switched off', async () => {
    await toggleDay('Friday');

    expect((await saveStoreForm()).hours).toEqual({});
  });

  it('labels the days that are switched off as closed', () => {
    expect(screen.getAllByText('Closed')).toHaveLength(6);
  });

  it('labels no day as closed while the hours are unknown', async () => {
    await toggleDay('Friday');

    expect(screen.queryByText('Closed')).not.toBeOnTheScreen();
  });

  it('restores the times of a day that is switched off and on', async () => {
    await toggleDay('Friday');
    await toggleDay('Friday');

    expect(await saveStoreForm()).toEqual({});
  });

  it('gives a newly opened day the times of the first open day', async () => {
    await toggleDay('Sunday');

    expect((await saveStoreForm()).hours.sun).toBe('08:00-13:00');
  });

  it('saves a second period from times as people type them', async () => {
    await pressControl('Options for Friday');
    await pressControl('Add another period');
    await typePeriod('Friday', 2, '١٨.٣٠', '2');

    expect((await saveStoreForm()).hours).toEqual({ fri: '08:00-13:00,18:30-02:00' });
  });

  it('removes an added period', async () => {
    await pressControl('Options for Friday');
    await pressControl('Add another period');
    await pressControl('Remove period 2 of Friday');

    expect(await saveStoreForm()).toEqual({});
  });

  it('rewrites a time as HH:MM when its input loses focus', async () => {
    await typePeriod('Friday', 1, '930', '13:00');

    fireEvent(screen.getByLabelText('Friday, opening time 1'), 'blur');
    await advanceTime();

    expect(screen.getByDisplayValue('09:30')).toBeOnTheScreen();
  });

  it('labels an overnight period', async () => {
    await typePeriod('Friday', 1, '18', '2');

    expect(screen.getByText('Closes the next day')).toBeOnTheScreen();
  });

  it('saves an all-day period', async () => {
    await pressControl('Options for Friday');
    await pressControl('Open 24 hours');

    expect((await saveStoreForm()).hours).toEqual({ fri: '00:00-24:00' });
  });

  it('applies the first open day to all seven', async () => {
    await pressControl('Apply to all days');

    expect(Object.values((await saveStoreForm()).hours)).toEqual(Array(7).fill('08:00-13:00'));
  });

  it.each([
    ['9', '09:00'],
    ['9', '25'],
    ['', '18'],
  ])('rejects the period from %j to %j', async (start, end) => {
    await typePeriod('Friday', 1, start, end);

    expect(await saveStoreForm()).toBeUndefined();
    expect(screen.getByText(/Enter two different times/)).toBeOnTheScreen();
  });
});
