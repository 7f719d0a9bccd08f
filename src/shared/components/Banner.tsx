import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing, type Tone, toneColors } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  onPress?(): void;
};

export function Banner({ tone, icon, title, message, onPress }: Props) {
  const color = toneColors[tone];
  const style = [
    styles.banner,
    { backgroundColor: applyOpacity(color, 0.12), borderColor: applyOpacity(color, 0.4) },
  ];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" color={colors.textSecondary}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.inset,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
