import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { advanceTime } from '../../../../test/launch';
import { renderScreen } from '../../../../test/renderScreen';
import { OpenStatusLabel } from './OpenStatusLabel';

function renderStatus(isOpen, nextChange, { isCompact, ...fields } = {}) {
  const openStatus = { ...buildStore().openStatus, isOpen, nextChange, ...fields };
  return renderScreen(() => <OpenStatusLabel openStatus={openStatus} isCompact={isCompact} />);
}

describe('OpenStatusLabel', () => {
  it('gives the closing time of an open store', async () => {
    await renderStatus(true, { at: '2027-02-12T22:00:00Z', weekday: 'fri', time: '23:00' });

    expect(screen.getByText('until 23:00')).toBeOnTheScreen();
  });

  it('names the day of an opening that is more than a day away', async () => {
    await renderStatus(false, { at: '2027-02-15T08:00:00Z', weekday: 'mon', time: '09:00' });

    expect(screen.getByText('opens Monday 09:00')).toBeOnTheScreen();
  });

  it.each([false, true])('gives the reopening date when isCompact is %s', async isCompact => {
    const nextChange = { at: '2027-03-08T08:00:00Z', weekday: 'mon', time: '09:00' };

    await renderStatus(false, nextChange, { reopeningDate: '2027-03-08', isCompact });

    expect(screen.getByText('reopens 8 March')).toBeOnTheScreen();
  });

  it('names no weekday for a closing that is weeks away', async () => {
    await renderStatus(true, { at: '2027-03-08T23:00:00Z', weekday: 'tue', time: '00:00' });

    expect(screen.getByText('24 hours')).toBeOnTheScreen();
  });

  it('gives the closing time in the status of a day that is a week ahead', async () => {
    const nextChange = { at: '2027-02-19T22:00:00Z', weekday: 'fri', time: '23:00' };

    await renderStatus(true, nextChange, { dayEndsAt: '2027-02-19T23:00:00Z' });

    expect(screen.getByText('until 23:00')).toBeOnTheScreen();
  });

  it('does not say "24 hours" of a closed store whose next opening is unknown', async () => {
    await renderStatus(false, null);

    expect(screen.queryByText('24 hours')).not.toBeOnTheScreen();
  });

  it('hides a status once its nextChange has passed', async () => {
    await renderStatus(true, { at: '2027-02-12T12:01:00Z', weekday: 'fri', time: '13:01' });

    await advanceTime(61_000);

    expect(screen.queryByText('Open')).not.toBeOnTheScreen();
  });
});
