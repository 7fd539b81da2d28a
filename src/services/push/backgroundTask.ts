import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'notification-catch-up';
/** The shortest interval that the systems allow. The library's default is 12 hours. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope of the entry point: the system can start the task without mounting the app. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => Success,
      () => Failed,
    ),
  );
}

/** False in Expo Go and on the iOS simulator. */
export async function canRunBackgroundTask(): Promise<boolean> {
  return (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;
}

export async function registerBackgroundTask(): Promise<void> {
  if (!(await canRunBackgroundTask())) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
