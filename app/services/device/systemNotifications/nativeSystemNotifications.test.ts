// The library's JavaScript, with its validation of every argument, runs against a mock of its native module.
import AsyncStorage from '@react-native-async-storage/async-storage';

const NOTIFICATION = { id: 'notification-1', title: 'New review', body: 'The best falafel', payload: 'payload-1' };
const NATIVE_NOTIFICATION = { id: NOTIFICATION.id, data: { payload: NOTIFICATION.payload } };
const PRESS_EVENT = { type: 1, detail: { notification: NATIVE_NOTIFICATION } };
const DELIVERED_EVENT = { type: 3, detail: { notification: NATIVE_NOTIFICATION } };
const EVENT_NAME = 'app.notifee.notification-event';

/** Starts a process on a device whose storage persists. The library reads the platform when it is imported. */
function startProcess(platform, { initialNotification } = {}) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const headlessTasks = {};
  AppRegistry.registerHeadlessTask = (name, getTask) => (headlessTasks[name] = getTask);
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: async () => (initialNotification ? { notification: initialNotification } : null),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.NotifeeApiModule = nativeModule;

  return {
    nativeModule,
    systemNotifications: require('./nativeSystemNotifications').createNativeSystemNotifications(),
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: event =>
      platform === 'ios'
        ? DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event)
        : headlessTasks[EVENT_NAME]()(event),
  };
}

/** Resolves to the payloads that a new listener receives, up to the end of `emitEvents`. */
async function collectTaps({ systemNotifications }, emitEvents) {
  const payloads = [];
  systemNotifications.onTap(payload => payloads.push(payload));
  emitEvents?.();
  await jest.advanceTimersByTimeAsync(0);
  return payloads;
}

async function postOnPlatform(platform, fields) {
  const { systemNotifications, nativeModule } = startProcess(platform);
  await systemNotifications.postNotification({ ...NOTIFICATION, ...fields });
  return nativeModule.displayNotification.mock.lastCall[0];
}

describe('on Android', () => {
  it('posts to the channel that it saves', async () => {
    const { systemNotifications, nativeModule } = startProcess('android');
    await systemNotifications.saveChannel('Offers');
    const [channel] = nativeModule.createChannel.mock.lastCall;

    expect((await postOnPlatform('android')).android.channelId).toBe(channel.id);
  });

  it("escapes the markup in a member's text", async () => {
    const { title } = await postOnPlatform('android', { title: '<b>Sami</b> & sons' });

    expect(title).toBe('&#60;b&#62;Sami&#60;/b&#62; &#38; sons');
  });

  it('retains the line breaks of a body', async () => {
    const { android } = await postOnPlatform('android', { body: 'First\nSecond' });

    expect(android.style.text).toBe('First<br>Second');
  });

  it('posts a notification whose body is empty', async () => {
    expect(await postOnPlatform('android', { body: '' })).toMatchObject({ title: 'New review' });
  });
});

describe('on iOS', () => {
  it('posts the text unchanged', async () => {
    expect(await postOnPlatform('ios', { title: 'Sami & sons' })).toMatchObject({ title: 'Sami & sons' });
  });
});

describe.each(['android', 'ios'])('a tap on %s', platform => {
  it('reports the payload that was posted', async () => {
    const notification = await postOnPlatform(platform);
    const app = startProcess(platform);

    const payloads = await collectTaps(app, () => app.emitForegroundEvent({ type: 1, detail: { notification } }));

    expect(payloads).toEqual(['payload-1']);
  });

  it('is reported from the background', async () => {
    const app = startProcess(platform);

    expect(await collectTaps(app, () => app.emitBackgroundEvent(PRESS_EVENT))).toEqual(['payload-1']);
  });

  it('is reported after a cold start, whose event precedes the subscription', async () => {
    const app = startProcess(platform, { initialNotification: NATIVE_NOTIFICATION });
    app.emitBackgroundEvent(PRESS_EVENT);
    await jest.advanceTimersByTimeAsync(0);

    expect(await collectTaps(app)).toEqual(['payload-1']);
  });

  it('is reported once when it is both an event and the initial notification', async () => {
    const app = startProcess(platform, { initialNotification: NATIVE_NOTIFICATION });

    expect(await collectTaps(app, () => app.emitBackgroundEvent(PRESS_EVENT))).toEqual(['payload-1']);
  });

  it('is not reported again by a later process that has the same initial notification', async () => {
    await collectTaps(startProcess(platform, { initialNotification: NATIVE_NOTIFICATION }));

    expect(await collectTaps(startProcess(platform, { initialNotification: NATIVE_NOTIFICATION }))).toEqual([]);
  });

  it('is not reported for a delivery', async () => {
    const app = startProcess(platform);

    expect(await collectTaps(app, () => app.emitBackgroundEvent(DELIVERED_EVENT))).toEqual([]);
  });
});
