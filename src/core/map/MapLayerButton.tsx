import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../shared/components/ActionSheet';
import { MapButton } from '../../shared/components/IconButton';
import type { MapLayer } from '../../shared/services/map';
import type { IconName } from '../../shared/types/icon';
import { useServices } from '../runtime/RuntimeContext';

const LAYERS: { layer: MapLayer; icon: IconName }[] = [
  { layer: 'standard', icon: 'map-outline' },
  { layer: 'terrain', icon: 'terrain' },
  { layer: 'satellite', icon: 'satellite-variant' },
  { layer: 'grid', icon: 'grid' },
];

type Props = { layer: MapLayer; onChange(layer: MapLayer): void };

export function MapLayerButton({ layer, onChange }: Props) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  if (MapView === null) {
    return null;
  }
  const actions = LAYERS.map(option => ({
    icon: option.icon,
    label: t(`common.map.layer.${option.layer}`),
    detail: t(`common.map.layerDetail.${option.layer}`),
    isSelected: option.layer === layer,
    onPress: () => onChange(option.layer),
  }));
  return (
    <>
      <MapButton
        icon="layers-outline"
        label={t('common.map.layers')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('common.map.layers')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
