import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

import type { BackgroundScheduler, PeriodicTask } from './backgroundScheduler';

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  // The remaining options apply to Android only.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

export function createNativeBackgroundScheduler(): BackgroundScheduler {
  let registeredTask: PeriodicTask | undefined;
  let abortController: AbortController | undefined;
  let latestRun = Promise.resolve();

  async function runTask(taskId: string, signal: AbortSignal): Promise<void> {
    const result = await registeredTask?.(signal).catch(() => 'repeat');
    // iOS ignores finish() after stop(), and reduces the background time of an app that does not finish.
    BackgroundFetch.finish(taskId);
    if (result === 'stop') {
      await BackgroundFetch.stop();
    }
  }

  function handleFetch(taskId: string): Promise<void> {
    abortController = new AbortController();
    latestRun = runTask(taskId, abortController.signal);
    return latestRun;
  }

  async function handleTimeout(taskId: string): Promise<void> {
    abortController?.abort();
    BackgroundFetch.finish(taskId);
  }

  return {
    registerTask(task) {
      registeredTask = task;
      BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
        timeout ? handleTimeout(taskId) : handleFetch(taskId),
      );
    },
    async startSchedule() {
      // iOS rejects while Background App Refresh is off.
      await BackgroundFetch.configure(FETCH_CONFIG, handleFetch, handleTimeout).catch(() => undefined);
    },
    async stopSchedule() {
      abortController?.abort();
      await latestRun;
      await BackgroundFetch.stop();
    },
  };
}
