// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { readBuildSettings } from './src/config/build-settings';
import { createDevices, registerBackgroundTasks } from './src/device';
import { createRuntime } from './src/runtime';

const config = readBuildSettings();
const devices = createDevices(config);

// Screens and background tasks share it: two would race each other's token refresh.
const runtime = createRuntime(devices, config);

function Landau() {
  return <App runtime={runtime} />;
}

registerBackgroundTasks(runtime);
AppRegistry.registerComponent(appName, () => Landau);
