import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';

export type TabParams = {
  Today: undefined;
  Trends: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NightDetail: { nightId: DateKey };
  ScoreDetail: { nightId: DateKey };
  /** Opens on the month of `date`. */
  History: { date: DateKey };
  Report: { period: CalendarPeriod };
  Tag: { tagId: string };
  Change: undefined;
  HealthAccess: undefined;
  ManageTags: undefined;
  Experiment: { id: string };
  Experiments: undefined;
  Reminders: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Terms: undefined;
  Diary: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;
