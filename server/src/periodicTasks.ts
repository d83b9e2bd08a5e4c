import { HOUR_MS } from './clock.js';
import type { Context } from './context.js';

/** Runs every feature's periodic tasks once. A failed task is logged and does not stop the rest. */
export async function runPeriodicTasks(context: Context): Promise<void> {
  for (const task of context.features.flatMap((feature) => feature.periodicTasks ?? [])) {
    try {
      await task(context);
    } catch (error) {
      context.logger.error({ err: error, task: task.name }, 'Periodic task failed');
    }
  }
}

/** Runs the tasks hourly. The returned function stops them and waits for a run in progress. */
export function startPeriodicTasks(context: Context): () => Promise<void> {
  let currentRun = Promise.resolve();
  const interval = setInterval(() => {
    currentRun = currentRun.then(() => runPeriodicTasks(context));
  }, HOUR_MS);
  return () => {
    clearInterval(interval);
    return currentRun;
  };
}
