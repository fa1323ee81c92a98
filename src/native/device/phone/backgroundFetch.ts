import BackgroundFetch from 'react-native-background-fetch';
import type {CrashReporter} from '../../CrashReporter';

/** The shortest interval that Android and iOS accept. */
const FETCH_INTERVAL_MINUTES = 15;

/** Runs `task` periodically. Android also runs it after the app was closed; iOS does not. */
export function registerBackgroundFetch(
  task: () => Promise<void>,
  crashReporter: CrashReporter,
): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } catch (error) {
      crashReporter.reportError(error, 'backgroundFetch.runTask');
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout: isTimedOut}) =>
    isTimedOut ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(error =>
    crashReporter.reportError(error, 'backgroundFetch.configure'),
  );
}
