import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { defineBackgroundTask } from '../src/services/push/backgroundTask';
import { runBackgroundCatchUp } from '../src/shell/alerts/runBackgroundCatchUp';
import { createDevServices } from './createDevServices';

const services = createDevServices();

defineBackgroundTask(() => runBackgroundCatchUp(services));
registerRootComponent(() => <App services={services} />);
