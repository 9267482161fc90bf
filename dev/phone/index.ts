import { createNativeDependencies } from '../../src/platform/createNativeDependencies';
import { startApp } from '../../src/startApp';
import { createFakeBandLink } from '../fakes/createFakeBandLink';

const dependencies = createNativeDependencies();

startApp({ ...dependencies, bandLink: createFakeBandLink(dependencies.clock) });
