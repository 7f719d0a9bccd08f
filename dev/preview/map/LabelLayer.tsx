import { Circle, G, Text } from 'react-native-svg';

import { colors, fonts, mapColors } from '../../../src/shared/constants/theme';
import { projectPosition } from '../../../src/shared/map/geometry/mercator';
import { locateInScene, type MapScene } from '../../../src/shared/map/geometry/scene';
import mapLabels from '../../data/mapLabels.json';
import { getCityLabels } from './cityLabels';
import { chooseSceneContent } from './mapData';

const PARK_LABEL_COLOR = '#7CC4A4';

type Props = { scene: MapScene; hasStreetNames: boolean };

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

function CityLabels({ scene, hasStreetNames }: Props) {
  const labels = getCityLabels(scene.zoom).filter(
    ({ kind }) => hasStreetNames || kind !== 'street',
  );
  return labels.map(({ name, kind, point: worldPoint, angleDeg }, index) => {
    const point = locateInScene(worldPoint, scene);
    const landmarkColor = kind === 'park' ? PARK_LABEL_COLOR : colors.textSecondary;
    const [color, font] =
      kind === 'street' ? [mapColors.label, fonts.medium] : [landmarkColor, fonts.semiBold];
    return (
      point && (
        <G key={index} transform={`translate(${point.x} ${point.y}) rotate(${angleDeg})`}>
          <HaloText text={name} color={color} font={font} y={4} />
        </G>
      )
    );
  });
}

export function LabelLayer({ scene, hasStreetNames }: Props) {
  return chooseSceneContent(scene) === 'world' ? (
    <TownLabels scene={scene} />
  ) : (
    <CityLabels scene={scene} hasStreetNames={hasStreetNames} />
  );
}
