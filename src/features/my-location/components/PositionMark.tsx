import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLocation } from '../../../core/location/useLocation';
import { Glow } from '../../../shared/components/Glow';
import { colors } from '../../../shared/constants/theme';
import { HEADING_CONE_SIZE, HeadingCone } from '../../../shared/map/marks/HeadingCone';
import { selectLiveFix } from '../../../store/locationStore';

const CENTER = HEADING_CONE_SIZE / 2;
const HEADING_STEP_DEG = 10;

/** The position dot on Home's card. It is grey without a live fix. */
export function PositionMark() {
  const isLive = useLocation(state => selectLiveFix(state) !== null);
  const headingDeg = useLocation(state => {
    const courseDeg = selectLiveFix(state)?.headingDeg ?? null;
    return courseDeg === null ? null : Math.round(courseDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  });
  return (
    <View aria-hidden style={styles.mark}>
      {headingDeg !== null && <HeadingCone headingDeg={headingDeg} />}
      <Svg width={HEADING_CONE_SIZE} height={HEADING_CONE_SIZE} style={StyleSheet.absoluteFill}>
        {isLive && <Glow cx={CENTER} cy={CENTER} radius={36} opacity={0.7} />}
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={8.5}
          fill={isLive ? colors.accent : colors.tick}
          stroke={isLive ? colors.white : colors.textMuted}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 2,
    right: 0,
    width: HEADING_CONE_SIZE,
    height: HEADING_CONE_SIZE,
  },
});
