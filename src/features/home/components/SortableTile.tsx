import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import type { Tool } from '../../../core/runtime/featureModule';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Touchable } from '../../../shared/components/Touchable';
import { applyOpacity, colors, radii } from '../../../shared/constants/theme';
import { tileStyles } from './tileStyles';
import { ToolName } from './ToolName';

const LIFTED_TILT_DEG = -3;

type Props = {
  tool: Tool;
  index: number;
  count: number;
  onMove(toIndex: number): void;
  onHide(): void;
};

/** The hide button lies outside the drag handle, so that the end of a drag cannot press it. */
export function SortableTile({ tool, index, count, onMove, onHide }: Props) {
  const { t } = useTranslation();
  const name = t(tool.nameKey);
  const { activationAnimationProgress: liftProgress } = useItemContext();
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${liftProgress.value * LIFTED_TILT_DEG}deg` }],
  }));
  const liftedStyle = useAnimatedStyle(() => ({ opacity: liftProgress.value }));
  const restingStyle = useAnimatedStyle(() => ({ opacity: 1 - liftProgress.value }));
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveEarlier', label: t('home.edit.moveEarlier') }] : []),
    ...(index < count - 1 ? [{ name: 'moveLater', label: t('home.edit.moveLater') }] : []),
  ];

  return (
    <Animated.View style={tiltStyle}>
      <Sortable.Handle>
        <View
          accessible
          aria-label={t('home.edit.position', { name, position: index + 1, count })}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1)
          }
          style={tileStyles.frame}
        >
          <IconCircle icon={tool.icon} color={tool.tint} />
          <ToolName tool={tool} color={colors.text} />
        </View>
      </Sortable.Handle>
      <Animated.View style={[StyleSheet.absoluteFill, styles.lifted, liftedStyle]}>
        <View style={tileStyles.corner}>
          <Icon name="cursor-move" color={colors.accent} />
        </View>
      </Animated.View>
      <Touchable
        aria-label={t('home.edit.hide', { name })}
        onPress={onHide}
        style={tileStyles.corner}
      >
        <Animated.View style={restingStyle}>
          <Icon name="minus-circle-outline" color={colors.textMuted} />
        </Animated.View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: {
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.accent,
    boxShadow: `0 0 18px ${applyOpacity(colors.accent, 0.4)}`,
    pointerEvents: 'none',
  },
});
