import { useCallback, useState } from 'react';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import type { AlarmObstacle } from '../../../shared/services/notifications';
import { selectCanTrackInBackground } from '../../../store/locationStore';

/** The volume and the notification permission change without an event. */
const OBSTACLE_POLL_MILLIS = 2000;

/** Most serious first. */
const PROBLEMS = [
  'locationDenied',
  'locationOff',
  'backgroundDenied',
  'trackerFailed',
  'notificationsOff',
  'approximate',
  'alarmVolumeOff',
  'fullScreenOff',
] as const;

export type ProblemName = (typeof PROBLEMS)[number];

export type Problem = { name: ProblemName; resolve?(): Promise<unknown> };

function useAlarmObstacles(): AlarmObstacle[] | null {
  const { notifications } = useRuntime().services;
  const [obstacles, setObstacles] = useState<AlarmObstacle[] | null>(null);
  useActiveEffect(
    useCallback(() => {
      const refresh = (): Promise<void> =>
        notifications
          .listAlarmObstacles()
          .then(next => setObstacles(current => (current?.join() === next.join() ? current : next)))
          .catch(console.error);
      refresh();
      const timer = setInterval(refresh, OBSTACLE_POLL_MILLIS);
      return () => clearInterval(timer);
    }, [notifications]),
  );
  return obstacles;
}

/** What would keep an alarm from ringing on this phone, each with its remedy. Null until it is known. */
export function useReadiness(): { problems: Problem[]; hasMuteSwitch: boolean } | null {
  const { location, services, stores } = useRuntime();
  const { permissions } = services;
  const obstacles = useAlarmObstacles();
  const canTrackInBackground = useLocation(selectCanTrackInBackground);
  const { permission, backgroundPermission, isPrecise, isLocationEnabled } = useLocation(state => ({
    permission: state.permission,
    backgroundPermission: state.backgroundPermission,
    isPrecise: state.isPrecise,
    isLocationEnabled: state.isLocationEnabled,
  }));
  if (obstacles === null) {
    return null;
  }

  async function allow(name: 'location' | 'notifications'): Promise<void> {
    if ((await permissions.check(name)) !== 'requestable') {
      await permissions.openAppSettings();
    } else if (name === 'notifications') {
      await permissions.request(name);
    } else {
      await location.requestPermission(name);
    }
  }

  async function allowPreciseLocation(): Promise<void> {
    await location.requestPermission('location');
    if (!stores.location.getState().isPrecise) {
      await permissions.openAppSettings();
    }
  }

  const checks: Record<ProblemName, { isPresent: boolean; resolve?: Problem['resolve'] }> = {
    locationDenied: { isPresent: permission !== 'granted', resolve: () => allow('location') },
    locationOff: {
      isPresent: !isLocationEnabled,
      resolve: () => permissions.openLocationSettings(),
    },
    backgroundDenied: {
      isPresent: permission === 'granted' && backgroundPermission !== 'granted',
      resolve: () => location.enableBackgroundTracking(),
    },
    trackerFailed: {
      isPresent: backgroundPermission === 'granted' && !canTrackInBackground,
      resolve: () => location.enableBackgroundTracking(),
    },
    notificationsOff: {
      isPresent: obstacles.includes('notificationsOff'),
      resolve: () => allow('notifications'),
    },
    approximate: { isPresent: !isPrecise, resolve: allowPreciseLocation },
    alarmVolumeOff: { isPresent: obstacles.includes('alarmVolumeOff') },
    fullScreenOff: {
      isPresent: obstacles.includes('fullScreenOff'),
      resolve: () => permissions.openAppSettings(),
    },
  };
  return {
    problems: PROBLEMS.filter(name => checks[name].isPresent).map(name => ({
      name,
      resolve: checks[name].resolve,
    })),
    hasMuteSwitch: obstacles.includes('muteSwitch'),
  };
}
