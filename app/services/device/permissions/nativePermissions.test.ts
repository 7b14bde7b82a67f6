import { Platform } from 'react-native';
import { checkMultiple, checkNotifications, requestMultiple, requestNotifications } from 'react-native-permissions';

import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

describe('nativePermissions', () => {
  it('requests precise and approximate location together on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await nativePermissions.requestPermission('location');

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  it('checks notifications without prompting', async () => {
    checkNotifications.mockResolvedValueOnce({ status: 'denied' });

    expect(await nativePermissions.checkPermission('notifications')).toBe('requestable');
    expect(requestNotifications).not.toHaveBeenCalled();
  });

  it('reports the answer to the notifications prompt', async () => {
    requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

    expect(await nativePermissions.requestPermission('notifications')).toBe('blocked');
  });

  it.each([
    ['location', { fine: 'denied', coarse: 'granted' }, 'granted'],
    ['location', { fine: 'denied', coarse: 'denied' }, 'requestable'],
    ['location', { whenInUse: 'unavailable' }, 'blocked'],
    ['speech', { microphone: 'granted', recognition: 'blocked' }, 'blocked'],
    ['speech', { microphone: 'granted', recognition: 'granted' }, 'granted'],
  ])('reports %s with the statuses %j as %s', async (name, nativeStatuses, expectedStatus) => {
    checkMultiple.mockResolvedValueOnce(nativeStatuses);

    expect(await nativePermissions.checkPermission(name)).toBe(expectedStatus);
  });
});
