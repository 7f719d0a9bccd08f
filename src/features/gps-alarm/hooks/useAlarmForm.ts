import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReverseGeocode } from '../../../core/geocoding/useReverseGeocode';
import type { LatLon, NamedPosition } from '../../../shared/types/geo';
import { createId } from '../../../shared/utils/createId';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { MAX_NAME_LENGTH } from '../../../shared/utils/schemas';
import type { AlarmDraft, GpsAlarm } from '../store';
import { DEFAULT_RADIUS_M } from '../utils/radius';
import { getZone } from '../utils/zones';

/** A pin that moves further than this from a named position no longer has its name. */
const MAX_NAME_DISTANCE_M = 300;

export type AlarmForm = {
  center: LatLon | null;
  radiusM: number;
  label: string;
  /** Set while the label is a geocoded address. */
  labelAttribution: string | null;
  /** Null until there is a destination. */
  draft: AlarmDraft | null;
  hasChanges: boolean;
  setCenter(center: LatLon): void;
  setRadiusM(radiusM: number): void;
  setLabel(label: string): void;
};

/** The editor's values. The label follows the destination until the user types one. */
export function useAlarmForm(
  savedAlarm: GpsAlarm | null,
  pickedPosition: NamedPosition | undefined,
): AlarmForm {
  const { t } = useTranslation();
  const savedPosition = savedAlarm && { ...getZone(savedAlarm).center, name: savedAlarm.label };
  const namedPosition = pickedPosition ?? savedPosition;
  const initialRadiusM = savedAlarm?.radiusM ?? DEFAULT_RADIUS_M;
  const [{ id, createdAt }] = useState(
    () => savedAlarm ?? { id: createId(), createdAt: new Date().toISOString() },
  );
  const [radiusM, setRadiusM] = useState(initialRadiusM);
  const [typedLabel, setLabel] = useState<string | null>(null);
  // A move is relative to one picked position, so picking another replaces it.
  const [move, setMove] = useState<{ from?: NamedPosition; to: LatLon } | null>(null);

  const center = move && move.from === pickedPosition ? move.to : namedPosition;
  const isNearName =
    center && namedPosition && computeDistanceM(center, namedPosition) <= MAX_NAME_DISTANCE_M;
  const knownLabel = typedLabel ?? (isNearName ? namedPosition.name : null);
  const { address } = useReverseGeocode(knownLabel === null ? center : null);
  const label =
    (knownLabel ?? address?.title)?.slice(0, MAX_NAME_LENGTH).trim() || t('gpsAlarm.defaultLabel');

  return {
    center,
    radiusM,
    label,
    labelAttribution: address?.attribution ?? null,
    draft: center && { id, createdAt, label, radiusM, placeLat: center.lat, placeLon: center.lon },
    hasChanges:
      typedLabel !== null ||
      (savedAlarm !== null && (center !== savedPosition || radiusM !== initialRadiusM)),
    setCenter: to => setMove({ from: pickedPosition, to }),
    setRadiusM,
    setLabel,
  };
}
