import { createNativeDependencies } from '../../src/platform/createNativeDependencies';
import { installGlobalErrorHandlers } from '../../src/platform/installGlobalErrorHandlers';
import { startApp } from '../../src/startApp';
import { createFakeBandLink } from '../fakes/createFakeBandLink';

const dependencies = createNativeDependencies();
const bandLink = createFakeBandLink(dependencies.clock);

const context = startApp({ ...dependencies, bandLink });
installGlobalErrorHandlers(context);
