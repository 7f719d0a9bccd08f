import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationGuard } from '../../../core/location/LocationGuard';
import { useLocationUpdates } from '../../../core/location/useLocation';
import { useServices } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors } from '../../../shared/constants/theme';
import { DishView } from '../components/DishView';
import { FixChip } from '../components/FixChip';
import { SkyView } from '../components/SkyView';
import { useSky } from '../hooks/useSky';

const VIEW_NAMES = ['sky', 'dish'] as const;

function SatellitesContent() {
  const { t } = useTranslation();
  const { gnss } = useServices();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('sky');
  const sky = useSky(true);
  useLocationUpdates();

  const skyView = gnss.isSupported ? (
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
