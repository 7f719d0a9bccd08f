import { G, Path, Text } from 'react-native-svg';

import { colors, fonts, mapColors } from '../../constants/theme';
import { computeGraticule, type GraticuleLine } from '../geometry/graticule';
import type { MapScene } from '../geometry/scene';

const LABEL_GAP = 6;
const MIN_LABEL_SPACING = 190;

/** Lines are chosen by their index, so that labels stay on the same lines during a pan. */
function selectLabeledLines(lines: GraticuleLine[]): GraticuleLine[] {
  const [first, second] = lines;
  const interval =
    first && second ? Math.ceil(MIN_LABEL_SPACING / Math.abs(second.offset - first.offset)) : 1;
  return lines.filter(line => line.index % interval === 0);
}

export function Graticule({ scene }: { scene: MapScene }) {
  const { meridians, parallels } = computeGraticule(scene);
  const labeledMeridians = selectLabeledLines(meridians);
  const labeledParallels = selectLabeledLines(parallels);
  const createData = (verticals: GraticuleLine[], horizontals: GraticuleLine[]): string =>
    verticals.map(({ offset }) => `M${offset} 0V${scene.height}`).join('') +
    horizontals.map(({ offset }) => `M0 ${offset}H${scene.width}`).join('');

  return (
    <>
      <Path d={createData(meridians, parallels)} stroke={mapColors.building} />
      <Path d={createData(labeledMeridians, labeledParallels)} stroke={mapColors.street} />
      {labeledMeridians.flatMap(meridian =>
        labeledParallels.map(parallel => (
          <G
            key={`${meridian.index} ${parallel.index}`}
            transform={`translate(${meridian.offset} ${parallel.offset})`}
            fill={colors.textMuted}
            fontFamily={fonts.readoutUnit}
            fontSize={12}
          >
            <Text x={LABEL_GAP} y={-LABEL_GAP}>
              {parallel.label}
            </Text>
            <Text x={LABEL_GAP} y={-LABEL_GAP} transform="rotate(90)">
              {meridian.label}
            </Text>
          </G>
        )),
      )}
    </>
  );
}
