import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { defineBackgroundTask } from './src/services/push/backgroundTask';
import { runBackgroundCatchUp } from './src/shell/alerts/runBackgroundCatchUp';

const services = createDeviceServices();

defineBackgroundTask(() => runBackgroundCatchUp(services));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
