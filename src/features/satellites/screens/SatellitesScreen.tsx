import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationGuard } from '../../../core/location/LocationGuard';
import { useLocationUpdates } from '../../../core/location/useLocation';
import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useSky } from '../../../core/sensors/useSky';
import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors } from '../../../shared/constants/theme';
import { DishView } from '../components/DishView';
import { FixChip } from '../components/FixChip';
import { SkyView } from '../components/SkyView';
import { getDishStore } from '../store';

const VIEW_NAMES = ['sky', 'dish'] as const;

type ViewName = (typeof VIEW_NAMES)[number];

/** A phone without satellite data shows why only until the user has chosen a TV satellite. */
function selectInitialView(runtime: AppRuntime): ViewName {
  const hasDish = getDishStore(runtime).getState().satelliteLonDeg !== null;
  return hasDish && !runtime.services.gnss.isSupported ? 'dish' : 'sky';
}

function SatellitesContent() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [viewName, setViewName] = useState(() => selectInitialView(runtime));
  const sky = useSky(true);
  useLocationUpdates();

  const skyView = runtime.services.gnss.isSupported ? (
    <SkyView sky={sky} />
  ) : (
    <FullState
      icon="satellite-variant"
      color={colors.tintSky}
      title={t('satellites.unsupported.title')}
      message={t('satellites.unsupported.message')}
    >
      <Button
        icon="satellite-uplink"
        label={t('satellites.unsupported.action')}
        onPress={() => setViewName('dish')}
      />
    </FullState>
  );
  return (
    <Screen
      title={t('satellites.name')}
      headerTrailing={<FixChip usedCount={sky?.usedCount ?? 0} />}
    >
      <SegmentedControl
        label={t('satellites.views.label')}
        options={VIEW_NAMES.map(value => ({ value, label: t(`satellites.views.${value}`) }))}
        value={viewName}
        onChange={name => setViewName(name)}
      />
      {viewName === 'sky' ? skyView : <DishView />}
    </Screen>
  );
}

export function SatellitesScreen() {
  const { t } = useTranslation();
  return (
    <LocationGuard title={t('satellites.name')} explanation={t('satellites.permission')}>
      <SatellitesContent />
    </LocationGuard>
  );
}
