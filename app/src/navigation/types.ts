import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './areas/account';
import type { ChatParams } from './areas/chat';
import type { HousingParams } from './areas/housing';
import type { ListingParams } from './areas/listings';
import type { NotificationParams } from './areas/notifications';
import type { OrderParams } from './areas/orders';
import type { RequestParams } from './areas/requests';
import type { SafetyParams } from './areas/safety';
import type { SearchParams } from './areas/search';

export const TAB_NAMES = ['Marketplace', 'Rentals', 'Housing', 'Requests', 'Inbox', 'Me'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  ChatParams &
  HousingParams &
  ListingParams &
  NotificationParams &
  OrderParams &
  RequestParams &
  SafetyParams &
  SearchParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type ScreenMap = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

/** What one area of the app contributes to a member's navigator. */
export interface Area {
  tabs?: Partial<Record<TabName, ComponentType>>;
  screens: ScreenMap;
  /** Mounted for the whole session. It renders nothing and subscribes to socket events. */
  Subscriber?: ComponentType;
}
