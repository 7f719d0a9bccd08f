/// <reference lib="dom" />
import { type ReactNode, useImperativeHandle, useRef, type WheelEvent } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../src/core/runtime/RuntimeContext';
import { AppText } from '../../../src/shared/components/AppText';
import { colors, spacing } from '../../../src/shared/constants/theme';
import type { MapScene } from '../../../src/shared/map/geometry/scene';
import { GridMap } from '../../../src/shared/map/GridMap';
import type { MapHandle, MapViewProps } from '../../../src/shared/services/map';
import { BaseLayer } from './BaseLayer';
import { LabelLayer } from './LabelLayer';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;
const CONTAINER_STYLE = {
  display: 'flex',
  flex: 1,
  position: 'relative',
  minHeight: 0,
  userSelect: 'none',
} as const;

function renderBaseLayer(scene: MapScene): ReactNode {
  return <BaseLayer scene={scene} />;
}

function renderLabelLayer(scene: MapScene): ReactNode {
  return <LabelLayer scene={scene} />;
}

/** The preview's street map: the grid map with central Helsinki, and a world outline when zoomed out. */
export function PreviewMap({ ref, ...props }: MapViewProps) {
  const { viewCapture } = useServices();
  const mapRef = useRef<MapHandle>(null);
  useImperativeHandle<MapHandle | null, MapHandle | null>(ref, () => mapRef.current, []);
  const { isInteractive = true, padding, onGesture } = props;

  function handleWheel({ deltaY }: WheelEvent): void {
    onGesture?.();
    mapRef.current?.zoomBy(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
  }

  return (
    <div style={CONTAINER_STYLE} onWheel={isInteractive ? handleWheel : undefined}>
      <GridMap
        {...props}
        ref={mapRef}
        captureView={view => viewCapture.captureView(view)}
        renderBaseLayer={renderBaseLayer}
        renderLabelLayer={renderLabelLayer}
      />
      <AppText
        variant="small"
        color={colors.textMuted}
        style={[styles.credit, { bottom: (padding?.bottom ?? 0) + 2 }]}
      >
        © OpenStreetMap contributors
      </AppText>
    </div>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.lg,
    fontSize: 9,
    lineHeight: 12,
    pointerEvents: 'none',
  },
});
