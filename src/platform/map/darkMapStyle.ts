import type { MapStyleElement } from 'react-native-maps';

import { colors, mapColors } from '../../shared/constants/theme';

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hide(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Later rules override earlier ones. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  paint('all', 'geometry', mapColors.land),
  paint('all', 'labels.text.fill', mapColors.label),
  paint('all', 'labels.text.stroke', mapColors.land),
  hide('all', 'labels.icon'),
  paint('administrative', 'geometry.stroke', colors.borderStrong),
  paint('administrative.locality', 'labels.text.fill', colors.text),
  paint('landscape.man_made', 'geometry.fill', mapColors.building),
  paint('landscape.man_made', 'geometry.stroke', mapColors.street),
  hide('poi.business', 'labels'),
  paint('poi.park', 'geometry', mapColors.park),
  paint('road', 'geometry.fill', mapColors.street),
  hide('road', 'geometry.stroke'),
  paint('road.arterial', 'geometry.fill', mapColors.majorRoad),
  paint('road.highway', 'geometry.fill', mapColors.majorRoad),
  paint('transit.line', 'geometry', mapColors.street),
  paint('water', 'geometry', mapColors.water),
];
