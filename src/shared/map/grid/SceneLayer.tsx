import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { computeNestedTransform, computeSceneTransform, type MapScene } from '../geometry/scene';
import type { LiveProjection } from './projection';

type Props = {
  projection: LiveProjection;
  /** The scene of the camera's latest rest. */
  restingScene: MapScene;
  scene: MapScene;
  children: ReactNode;
};

function RestingSceneView({
  projection: { live, center },
  restingScene,
  children,
}: Omit<Props, 'scene'>) {
  const { width, height } = restingScene;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: computeSceneTransform(restingScene, live.value, center),
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, { width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * An SVG canvas in scene coordinates. An animated transform lags the React commit that changes it, so
 * the animated view keeps its transform function during a movement and is replaced only at rest.
 * A scene that is drawn in between is positioned by a static transform, in the same commit.
 */
export function SceneLayer({ projection, restingScene, scene, children }: Props) {
  const { origin, zoom } = restingScene;
  const { width, height } = scene;
  return (
    <RestingSceneView
      key={`${origin.x} ${origin.y} ${zoom}`}
      projection={projection}
      restingScene={restingScene}
    >
      <View style={{ width, height, transform: computeNestedTransform(scene, restingScene) }}>
        <Svg width={width} height={height} testID="map-canvas">
          {children}
        </Svg>
      </View>
    </RestingSceneView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
