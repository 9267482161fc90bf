import type { DailyRule } from './runs';
export const detectMultipleVitals: DailyRule = () => null;
