import { Circle, G, Text } from 'react-native-svg';

import { colors, fonts, mapColors } from '../../../src/shared/constants/theme';
import { projectPosition, type ScreenPoint } from '../../../src/shared/map/geometry/mercator';
import { locateInScene, type MapScene, OVERSCAN } from '../../../src/shared/map/geometry/scene';
import { PIN_HEAD_OFFSET } from '../../../src/shared/map/marks/markerLayout';
import type { MapViewProps } from '../../../src/shared/services/map';
import mapLabels from '../../data/mapLabels.json';
import { getCityLabels, sampleLabel } from './cityLabels';
import { chooseSceneContent } from './mapData';

const PARK_LABEL_COLOR = '#7CC4A4';
const MARKER_CLEARANCE = 28;
const SCALE_BAR_SIZE = { width: 160, height: 44 };

type Props = { scene: MapScene; map: MapViewProps };

/** Tests whether a scene point lies under a marker, the header or the scale bar. */
function createCoverTest({
  scene,
  map: { markers = [], padding },
}: Props): (point: ScreenPoint) => boolean {
  const markerPoints = markers.flatMap(({ kind, position }) => {
    const point = locateInScene(projectPosition(position), scene);
    return point ? { x: point.x, y: point.y - (kind === 'pin' ? PIN_HEAD_OFFSET : 0) } : [];
  });
  const headerBottom = OVERSCAN + (padding?.top ?? 0);
  const scaleBarTop = scene.height - OVERSCAN - (padding?.bottom ?? 0) - SCALE_BAR_SIZE.height;
  return ({ x, y }) =>
    y < headerBottom ||
    (y > scaleBarTop && x < OVERSCAN + SCALE_BAR_SIZE.width) ||
    markerPoints.some(point => Math.hypot(point.x - x, point.y - y) < MARKER_CLEARANCE);
}

function HaloText({
  text,
  color,
  font,
  y,
}: {
  text: string;
  color: string;
  font: string;
  y: number;
}) {
  const textProps = { y, fontFamily: font, fontSize: 12, textAnchor: 'middle' } as const;
  return (
    <>
      <Text {...textProps} stroke={mapColors.land} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}

function TownLabels({ scene }: { scene: MapScene }) {
  return mapLabels.towns.map(({ name, minZoom, ...position }) => {
    const point = scene.zoom >= minZoom ? locateInScene(projectPosition(position), scene) : null;
    return (
      point && (
        <G key={name} transform={`translate(${point.x} ${point.y})`}>
          <Circle r={2.5} fill={colors.text} stroke={mapColors.land} />
          <HaloText text={name} color={colors.text} font={fonts.medium} y={-13} />
        </G>
      )
    );
  });
}

function CityLabels({ scene, map }: Props) {
  const isCovered = createCoverTest({ scene, map });
  // The edges of a polygon often follow streets, and would cover their names.
  const labels = getCityLabels(scene.zoom).filter(
    ({ kind }) => kind !== 'street' || !map.polygons?.length,
  );
  return labels.map((label, index) => {
    const { name, kind, angleDeg } = label;
    const point = locateInScene(label.point, scene);
    const landmarkColor = kind === 'park' ? PARK_LABEL_COLOR : colors.textSecondary;
    const [color, font] =
      kind === 'street' ? [mapColors.label, fonts.medium] : [landmarkColor, fonts.semiBold];
    return (
      point &&
      !sampleLabel(label, point).some(isCovered) && (
        <G key={index} transform={`translate(${point.x} ${point.y}) rotate(${angleDeg})`}>
          <HaloText text={name} color={color} font={font} y={4} />
        </G>
      )
    );
  });
}

export function LabelLayer({ scene, map }: Props) {
  return chooseSceneContent(scene) === 'world' ? (
    <TownLabels scene={scene} />
  ) : (
    <CityLabels scene={scene} map={map} />
  );
}
