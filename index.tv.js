import './src/native/device/shared/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {
  createTvDependencies,
  tvInputDependencies,
} from './src/native/device/tv/createTvDependencies';
import {createTvRuntime} from './src/services/tv/createTvRuntime';
import {TvApp} from './src/TvApp';

const dependencies = createTvDependencies();

// The runtime belongs to the process, so checkouts also run without an activity.
const runtime = createTvRuntime(dependencies);
void runtime.start();

function TvRoot() {
  return (
    <TvApp
      runtime={runtime}
      input={tvInputDependencies}
      crashReporter={dependencies.crashReporter}
    />
  );
}

// KeepAliveTask.kt starts this task. Timers run behind other apps while it is pending.
AppRegistry.registerHeadlessTask(
  'KeepAlive',
  () => () => new Promise(() => {}),
);
AppRegistry.registerComponent(appName, () => TvRoot);
