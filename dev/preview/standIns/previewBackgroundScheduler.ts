import type {
  BackgroundScheduler,
  PeriodicTask,
} from '../../../app/services/device/backgroundScheduler/backgroundScheduler';

const RUN_INTERVAL_MS = 5_000;

let registeredTask: PeriodicTask | undefined;
let intervalId: ReturnType<typeof setInterval> | undefined;
let abortController: AbortController | undefined;

async function stopSchedule(): Promise<void> {
  clearInterval(intervalId);
  abortController?.abort();
}

async function runTask(): Promise<void> {
  abortController = new AbortController();
  if ((await registeredTask?.(abortController.signal).catch(() => 'repeat')) === 'stop') {
    await stopSchedule();
  }
}

/** Runs the task every few seconds. The app is in the background while its tab is hidden. */
export const previewBackgroundScheduler: BackgroundScheduler = {
  registerTask(task) {
    registeredTask = task;
  },
  async startSchedule() {
    clearInterval(intervalId);
    intervalId = setInterval(runTask, RUN_INTERVAL_MS);
  },
  stopSchedule,
};
