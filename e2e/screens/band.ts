import type { ScreenState } from './types';

export const bandStates: ScreenState[] = [];
