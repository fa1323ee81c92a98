import './src/native/device/shared/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {registerBackgroundFetch} from './src/native/device/phone/backgroundFetch';
import {createPhoneDependencies} from './src/native/device/phone/createPhoneDependencies';
import {PhoneApp} from './src/PhoneApp';
import {checkForAlerts} from './src/services/phone/AlertService';

const dependencies = createPhoneDependencies();

function PhoneRoot() {
  return <PhoneApp dependencies={dependencies} />;
}

registerBackgroundFetch(
  () => checkForAlerts(dependencies),
  dependencies.crashReporter,
);
AppRegistry.registerComponent(appName, () => PhoneRoot);
