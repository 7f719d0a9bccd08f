import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../shared/constants/theme';

const FAR_RIDGE_PATH =
  'M0 100L0 63L8 62L16 62L24 60L32 59L40 60L48 61L56 61L64 61L72 60L80 62L88 62L96 63L104 64L112 64L120 67L128 66L136 65L144 63L152 58L160 54L168 49L176 43L184 36L192 28L200 18L208 13L216 9L224 5L232 3L240 6L248 8L256 16L264 23L272 30L280 36L288 45L296 51L304 57L312 61L320 63L328 64L336 66L344 65L352 60L360 57V100Z';
const NEAR_RIDGE_PATH =
  'M0 100L0 78L8 78L16 78L24 77L32 72L40 71L48 71L56 71L64 70L72 63L80 61L88 61L96 66L104 69L112 71L120 71L128 70L136 73L144 78L152 78L160 77L168 74L176 73L184 74L192 76L200 79L208 78L216 77L224 75L232 79L240 83L248 84L256 81L264 78L272 73L280 75L288 80L296 80L304 77L312 76L320 75L328 79L336 81L344 82L352 80L360 76V100Z';

/** A decorative skyline along the bottom of its parent. */
export function MountainBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="none">
        <Path d={FAR_RIDGE_PATH} fill={colors.accent} fillOpacity={0.07} />
        <Path d={NEAR_RIDGE_PATH} fill={colors.accent} fillOpacity={0.1} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', right: 0, bottom: 0, left: 0, height: '36%', maxHeight: 170 },
});
