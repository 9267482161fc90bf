import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BreathPattern, PracticeId } from '../domain/practice/types';
import type { ScoreProfile } from '../domain/scores/types';

export type TabRoutes = {
  Home: undefined;
  Plan: undefined;
  Ask: undefined;
  Cycle: undefined;
  Library: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  /** Edits the profile when one exists. */
  Assessment: undefined;
  AssessmentResult: undefined;
  /** Always pushed over Tabs, so finishing or skipping goes back. */
  PairBand: { isOnboarding: boolean } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileDetail: { profile: ScoreProfile };
  ManualReadings: undefined;
  Alerts: { alertId?: string } | undefined;
  Practice: { practiceId: PracticeId };
  Breathing: BreathPattern & { title?: string; instruction?: string };
  Settings: undefined;
  Pin: { action: 'set' | 'change' | 'remove' };
  YourData: undefined;
  DeleteData: undefined;
  ErrorLog: undefined;
  About: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
