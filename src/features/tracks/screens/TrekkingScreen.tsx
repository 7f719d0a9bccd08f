import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LocationGuard } from '../../../core/location/LocationGuard';
import { useCanLocate } from '../../../core/location/useCanLocate';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import type { ScreenProps } from '../../../shared/types/navigation';
import { TrekkingMap } from '../components/TrekkingMap';
import { getTrekStore } from '../trek/trekStorage';

export function TrekkingScreen({ route: { params } }: ScreenProps<'Trekking'>) {
  const { t } = useTranslation();
  const store = getTrekStore(useRuntime());
  const hasTrek = useStore(store, state => state.trek !== null);
  const hasLocation = useCanLocate();

  useEffect(() => {
    if (params?.followedTrackId) {
      store.update({ followedTrackId: params.followedTrackId });
    }
  }, [params, store]);

  // A trek in progress must stay reachable, to be saved, after location has been taken away.
  return hasTrek || hasLocation ? (
    <TrekkingMap />
  ) : (
    <LocationGuard title={t('tracks.trekking.name')} explanation={t('tracks.trekking.explanation')}>
      <TrekkingMap />
    </LocationGuard>
  );
}
