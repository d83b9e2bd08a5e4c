import { HOUR_MS, MINUTE_MS } from './clock.js';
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

/**
 * Runs the tasks a minute after the start, so that frequent restarts do not prevent them, and then
 * hourly. The returned function stops them and waits for a run in progress.
 */
export function startPeriodicTasks(context: Context): () => Promise<void> {
  let currentRun = Promise.resolve();
  function queueRun() {
    currentRun = currentRun.then(() => runPeriodicTasks(context));
  }
  const timers = [setTimeout(queueRun, MINUTE_MS), setInterval(queueRun, HOUR_MS)];
  return () => {
    timers.forEach(clearTimeout);
    return currentRun;
  };
}
