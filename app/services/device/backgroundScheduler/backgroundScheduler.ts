/** `signal` aborts when the system's time limit is reached or the schedule is stopped. A rejection counts as 'repeat'. */
export type PeriodicTask = (signal: AbortSignal) => Promise<'repeat' | 'stop'>;

/** Runs one task whenever the system allows it, at least 15 minutes apart. */
export interface BackgroundScheduler {
  /** Call it in the entry point: Android runs the task of a terminated app without mounting a component. */
  registerTask: (task: PeriodicTask) => void;
  /** Call it at every launch. It has no effect where the user has disabled background activity. */
  startSchedule: () => Promise<void>;
  /** Resolves once a run that is in progress has ended. */
  stopSchedule: () => Promise<void>;
}
