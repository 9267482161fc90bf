import { AppRegistry } from 'react-native';
import { name as componentName } from '../app.json';
import { App } from './App';
import { resumeOnAppActive } from './resumeOnAppActive';
import {
  createServiceContext,
  type Dependencies,
  type ServiceContext,
} from './services/context';
import { startServices } from './services/lifecycle';

/**
 * Call once per process. The services start before the React tree and outlive
 * it, so monitoring continues after Android destroys the activity.
 */
export function startApp(dependencies: Dependencies): ServiceContext {
  const context = createServiceContext(dependencies);
  startServices(context);
  resumeOnAppActive(context);
  AppRegistry.registerComponent(componentName, () => () => (
    <App context={context} />
  ));
  return context;
}
