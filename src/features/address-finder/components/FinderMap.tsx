import { useTranslation } from 'react-i18next';

import { useLocation } from '../../../core/location/useLocation';
import { AppMap, type AppMapProps } from '../../../core/map/AppMap';
import { useFormatter } from '../../../core/runtime/useFormatter';
import type { MapLine, MapMarker } from '../../../shared/services/map';
import { joinQuantity } from '../../../shared/utils/formatter';
import { computeDistanceM, interpolatePosition } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';
import type { Destination } from '../store';
import { getDestinationKey } from '../utils/destinations';

/** A shorter line has no room for its label, and on a longer one a straight line is not the great circle. */
const LINE_DISTANCE_RANGE_M = { min: 100, max: 300_000 };

type Props = AppMapProps & {
  results: Destination[];
  places: Destination[];
  selection: Destination | null;
  onSelect(destination: Destination): void;
};

/** Draws the selection with its distance line, or else the numbered results, or else the nearest places. */
export function FinderMap({ results, places, selection, onSelect, ...mapProps }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatPosition } = useFormatter();
  const fix = useLocation(state => selection && selectLiveFix(state));

  if (selection) {
    const markers: MapMarker[] = [
      {
        id: 'selection',
        kind: 'pin',
        icon: selection.kind === 'place' ? 'star' : 'flag',
        position: selection,
        isGlowing: true,
        accessibilityLabel: t('addressFinder.selection.pin'),
      },
    ];
    const lines: MapLine[] = [];
    const distanceM = fix ? computeDistanceM(fix, selection) : 0;
    if (fix && distanceM > LINE_DISTANCE_RANGE_M.min && distanceM < LINE_DISTANCE_RANGE_M.max) {
      lines.push({ id: 'distance', kind: 'dotted', points: [fix, selection] });
      markers.push({
        id: 'distance',
        kind: 'label',
        text: joinQuantity(formatDistance(distanceM)),
        position: interpolatePosition(fix, selection, 0.5),
      });
    }
    return <AppMap {...mapProps} markers={markers} lines={lines} />;
  }

  const createMarker = (destination: Destination, index: number): MapMarker => {
    const name = destination.name ?? formatPosition(destination);
    const marker = {
      id: getDestinationKey(destination),
      position: destination,
      onPress: () => onSelect(destination),
    };
    if (destination.kind === 'place' || destination.kind === 'point') {
      return {
        ...marker,
        kind: 'pin',
        icon: destination.kind === 'place' ? 'star' : 'flag',
        accessibilityLabel: name,
      };
    }
    return {
      ...marker,
      kind: 'number',
      number: index + 1,
      accessibilityLabel: t('addressFinder.resultPin', { number: index + 1, name }),
    };
  };
  return (
    <AppMap {...mapProps} markers={(results.length > 0 ? results : places).map(createMarker)} />
  );
}
