import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/launch';
import { renderScreen } from '../../../../test/renderScreen';
import { OpenStatusLabel } from './OpenStatusLabel';

function renderStatus(isOpen, nextChange) {
  return renderScreen(() => <OpenStatusLabel openStatus={{ isOpen, today: 'fri', nextChange }} />);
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

  it('hides a status once it has changed', async () => {
    await renderStatus(true, { at: '2027-02-12T12:01:00Z', weekday: 'fri', time: '13:01' });

    await advanceTime(61_000);

    expect(screen.queryByText('Open')).not.toBeOnTheScreen();
  });
});
