import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { applyOpacity, colors, fonts, radii } from '../../constants/theme';
import { computePillWidth, PILL_HEIGHT } from './markerLayout';

export function ValuePill({ text }: { text: string }) {
  return (
    <View style={[styles.pill, { width: computePillWidth(text) }]}>
      <AppText allowFontScaling={false} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: applyOpacity(colors.background, 0.94),
  },
  text: { fontFamily: fonts.readout, fontSize: 14, lineHeight: 18 },
});
