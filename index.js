import { createNativeDependencies } from './src/platform/createNativeDependencies';
import { startApp } from './src/startApp';

startApp(createNativeDependencies());
