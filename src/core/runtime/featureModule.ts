import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { TranslationKey } from '../../i18n';
import type { NotificationEvent } from '../../shared/services/notifications';
import type { IconName } from '../../shared/types/icon';
import type { ToolRouteName, RouteName, ScreenProps } from '../../shared/types/navigation';
import type { AppRuntime } from './appRuntime';

export type Tool = {
  id: string;
  nameKey: TranslationKey;
  icon: IconName;
  tint: string;
  route: ToolRouteName;
  /** Ascending position on a Home that the user has not rearranged. */
  defaultOrder: number;
  /** A `banner` spans the width above the grid and draws its own frame. A `grid` tile draws a `TileContent`. */
  placement: 'banner' | 'grid';
  Tile: ComponentType;
};

export type FeatureRoutes = {
  [Name in RouteName]?: {
    /** A function, so that Metro's inline requires evaluate a screen's modules on first use. */
    getComponent(): ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export type FeatureModule = {
  tools: Tool[];
  routes: FeatureRoutes;
  /** Runs once per process, also headless. Resolve after loading the feature's stores and registering saved tasks. */
  start?(runtime: AppRuntime): Promise<void>;
  /** Runs once after `start`, and after the notification events that arrived during start-up. */
  onReady?(runtime: AppRuntime): Promise<void>;
  /** Gets the events of every feature's notifications, never before `start` has resolved. */
  onNotificationEvent?(runtime: AppRuntime, event: NotificationEvent): Promise<void> | void;
  /** Runs about hourly while `services.backgroundFetch` is started, never before `start` has resolved. */
  onBackgroundFetch?(runtime: AppRuntime): Promise<void>;
  /**
   * Stops the feature's tasks and erases what it keeps off the phone. The runtime then clears every store, file and
   * notification, so a feature that only stores data needs no `deleteData`.
   */
  deleteData?(runtime: AppRuntime): Promise<void>;
};
