import { createNativeDependencies } from './src/platform/createNativeDependencies';
import { installGlobalErrorHandlers } from './src/platform/installGlobalErrorHandlers';
import { startApp } from './src/startApp';

const context = startApp(createNativeDependencies());
installGlobalErrorHandlers(context);
