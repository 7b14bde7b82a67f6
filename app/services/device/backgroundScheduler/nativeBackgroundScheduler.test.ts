// The library's JavaScript runs against a mock of its native module.
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import nativeModule from 'react-native-background-fetch/src/NativeBackgroundFetch';

import { createNativeBackgroundScheduler } from './nativeBackgroundScheduler';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const TASK_ID = 'react-native-background-fetch';
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

async function startScheduler(task) {
  const scheduler = createNativeBackgroundScheduler();
  scheduler.registerTask(task);
  await scheduler.startSchedule();
  return scheduler;
}

async function emitFetchEvent({ timeout = false } = {}) {
  DeviceEventEmitter.emit('fetch', { taskId: TASK_ID, timeout });
  await jest.advanceTimersByTimeAsync(0);
}

function runHeadlessTask({ timeout = false } = {}) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({ taskId: TASK_ID, timeout });
}

const createPendingTask = () => jest.fn(() => new Promise(() => {}));

describe('the schedule', () => {
  it('outlives the app and a restart of the phone', async () => {
    await startScheduler(jest.fn());

    expect(nativeModule.configure).toHaveBeenCalledWith(
      expect.objectContaining({ stopOnTerminate: false, enableHeadless: true, startOnBoot: true }),
    );
  });

  it('starts without an error while Background App Refresh is off', async () => {
    nativeModule.configure.mockRejectedValueOnce(new Error('1'));

    await expect(createNativeBackgroundScheduler().startSchedule()).resolves.toBeUndefined();
  });

  it('continues after a failed run', async () => {
    await startScheduler(() => Promise.reject(new Error('Offline')));

    await emitFetchEvent();

    expect(nativeModule.stop).not.toHaveBeenCalled();
  });

  it("stops after the completion of a run that resolves to 'stop'", async () => {
    await startScheduler(async () => 'stop');

    await emitFetchEvent();

    expect(nativeModule.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
      nativeModule.finish.mock.invocationCallOrder[0],
    );
  });

  it('stops only after the run in progress has been aborted and has completed', async () => {
    const scheduler = await startScheduler(signal => new Promise(resolve => signal.addEventListener('abort', resolve)));
    await emitFetchEvent();

    await scheduler.stopSchedule();

    expect(nativeModule.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
      nativeModule.finish.mock.invocationCallOrder[0],
    );
  });
});

describe('a run', () => {
  it.each([
    ['resolves', async () => 'repeat'],
    ['rejects', () => Promise.reject(new Error('Offline'))],
  ])('reports its completion when the task %s', async (_outcome, task) => {
    await startScheduler(task);

    await emitFetchEvent();

    expect(nativeModule.finish.mock.calls).toEqual([[TASK_ID]]);
  });

  it('reports its completion on a timeout, although the task is pending', async () => {
    await startScheduler(createPendingTask());
    await emitFetchEvent();

    await emitFetchEvent({ timeout: true });

    expect(nativeModule.finish.mock.calls).toEqual([[TASK_ID]]);
  });

  it('is aborted on a timeout', async () => {
    const task = createPendingTask();
    await startScheduler(task);
    await emitFetchEvent();

    await emitFetchEvent({ timeout: true });

    expect(task.mock.lastCall[0].aborted).toBe(true);
  });
});

describe("Android's headless task", () => {
  it('runs the task in a process that has not started the schedule', async () => {
    const task = jest.fn(async () => 'repeat');
    createNativeBackgroundScheduler().registerTask(task);

    await runHeadlessTask();

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('reports its completion on a timeout', async () => {
    createNativeBackgroundScheduler().registerTask(createPendingTask());

    await runHeadlessTask({ timeout: true });

    expect(nativeModule.finish).toHaveBeenCalledWith(TASK_ID);
  });
});
