import { listTimeSlots } from './timeSlots';

describe('listTimeSlots', () => {
  it('starts at the next half hour', () => {
    const [today] = listTimeSlots(new Date(2027, 1, 12, 18, 10));

    expect(today.timestamps[0]).toBe(new Date(2027, 1, 12, 18, 30).toISOString());
  });

  it('omits today after its last half hour', () => {
    expect(listTimeSlots(new Date(2027, 1, 12, 23, 45))[0].dayOffset).toBe(1);
  });
});
