import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { ActionSheet, type SheetAction } from '../../../shared/components/ActionSheet';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import type { LatLon } from '../../../shared/types/geo';
import { getDishStore } from '../store';
import { orbitalLongitudeSchema } from '../utils/orbitalLongitude';
import { describeSatellite, listTvSatellites } from '../utils/tvSatellites';

export type SatelliteSheetName = 'list' | 'longitude';

type Props = {
  name: SatelliteSheetName;
  position: LatLon | null;
  selectedLonDeg: number | null;
  /** Opens another sheet, or closes this one with null. */
  onChange(name: SatelliteSheetName | null): void;
};

/** Chooses the satellite from a list, or by a typed longitude. */
export function SatelliteSheet({ name, position, selectedLonDeg, onChange }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = getDishStore(useRuntime());
  // Listed once, so that a new fix does not move the rows under the user's finger.
  const [satellites] = useState(() => listTvSatellites(position));

  if (name === 'longitude') {
    return (
      <PromptSheet
        title={t('satellites.longitude.title')}
        field={{
          label: t('satellites.longitude.label'),
          hint: t('satellites.longitude.hint'),
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        schema={orbitalLongitudeSchema}
        submitLabel={t('satellites.longitude.submit')}
        onSubmit={satelliteLonDeg => store.update({ satelliteLonDeg })}
        onClose={() => onChange(null)}
      />
    );
  }

  const actions: SheetAction[] = [
    {
      label: t('satellites.longitude.title'),
      detail: t('satellites.longitude.detail'),
      icon: 'pencil-outline',
      onPress: () => onChange('longitude'),
    },
    ...satellites.map(({ lonDeg, elevationDeg }): SheetAction => ({
      label: describeSatellite(lonDeg, formatter),
      detail:
        elevationDeg === null
          ? undefined
          : t('satellites.choose.elevation', { elevation: formatter.formatNumber(elevationDeg) }),
      icon: 'satellite-uplink',
      isSelected: lonDeg === selectedLonDeg,
      onPress: () => store.update({ satelliteLonDeg: lonDeg }),
    })),
  ];
  return (
    <ActionSheet
      title={t('satellites.choose.title')}
      actions={actions}
      onClose={() => onChange(null)}
    />
  );
}
