import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams } from '@/screens/accounts/routes';
import type { BookParams } from '@/screens/books/routes';
import type { FormParams } from '@/screens/forms/routes';
import type { HomeParams } from '@/screens/home/routes';
import type { MessageParams } from '@/screens/messages/routes';
import type { ObservationParams } from '@/screens/observations/routes';
import type { QualityParams } from '@/screens/quality/routes';
import type { ReportParams } from '@/screens/reports/routes';
import type { ResourceParams } from '@/screens/resources/routes';
import type { RosterParams } from '@/screens/roster/routes';
import type { SchoolYearParams } from '@/screens/school-year/routes';
import type { ScoringParams } from '@/screens/scoring/routes';
import type { SyncParams } from '@/screens/sync/routes';
import type { Action } from '@sprout/core';

type AllParams = AccountParams &
  BookParams &
  FormParams &
  HomeParams &
  MessageParams &
  ObservationParams &
  QualityParams &
  ReportParams &
  ResourceParams &
  RosterParams &
  SchoolYearParams &
  ScoringParams &
  SyncParams;

export type RouteName = keyof AllParams;
export type TabName = 'Home' | 'Quality' | 'Children' | 'Growth' | 'Messages' | 'Resources' | 'Me';
export type StackName = Exclude<RouteName, TabName>;

export type TabParams = Pick<AllParams, TabName>;
export type StackParams = Pick<AllParams, StackName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

/** The `route` and `navigation` that the screen of this name is given. */
export type RouteProps<Name extends RouteName> = Name extends TabName
  ? CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, NativeStackScreenProps<StackParams>>
  : NativeStackScreenProps<StackParams, Name & StackName>;

export interface RouteEntry<Props> {
  /** The web address under `/app/`. Params that it does not name go in the query, as strings. */
  path: string;
  /** Names the browser's tab, and heads the screen while it loads. */
  title: string;
  /** A role without this right that opens the address sees "No access". */
  needs?: Action;
  load: () => Promise<ComponentType<Props>>;
}

/** What a feature's `routes.ts` exports: one entry for each key of its params. */
export type FeatureRoutes<Params> = {
  [Name in keyof Params & RouteName]: RouteEntry<RouteProps<Name>>;
};

declare global {
  // React Navigation types `useNavigation` through this global interface.

  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
