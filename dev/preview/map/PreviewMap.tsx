/// <reference lib="dom" />
import {
  type MouseEvent,
  type ReactNode,
  useImperativeHandle,
  useRef,
  useState,
  type WheelEvent,
} from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../src/core/runtime/RuntimeContext';
import { AppText } from '../../../src/shared/components/AppText';
import { colors, spacing } from '../../../src/shared/constants/theme';
import type { MapScene } from '../../../src/shared/map/geometry/scene';
import { GridMap } from '../../../src/shared/map/GridMap';
import type { MapHandle, MapViewProps } from '../../../src/shared/services/map';
import { BaseLayer } from './BaseLayer';
import { LabelLayer } from './LabelLayer';
import { chooseContent } from './mapData';

const CREDITS = {
  world: 'Natural Earth',
  city: '© OpenStreetMap contributors',
  terrain: 'Simulated terrain',
};
const MAX_CLICK_DISTANCE = 4;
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

/** The preview's street map: the grid map with central Helsinki, simulated terrain elsewhere, and a world outline when zoomed out. */
export function PreviewMap({ ref, ...props }: MapViewProps) {
  const { viewCapture } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const pointerDown = useRef({ x: 0, y: 0 });
  useImperativeHandle<MapHandle | null, MapHandle | null>(ref, () => mapRef.current, []);
  const { isInteractive = true, padding, onGesture, onCameraChange } = props;
  const [content, setContent] = useState(() => chooseContent(props.initialCamera));

  function handlePointerDown({ clientX, clientY }: MouseEvent): void {
    pointerDown.current = { x: clientX, y: clientY };
  }

  /** A browser clicks a marker at the end of its drag; a phone does not. A keyboard click has a `detail` of 0. */
  function suppressClickAfterDrag(event: MouseEvent): void {
    const { x, y } = pointerDown.current;
    if (event.detail > 0 && Math.hypot(event.clientX - x, event.clientY - y) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  function handleWheel({ deltaY }: WheelEvent): void {
    onGesture?.();
    mapRef.current?.zoomBy(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
  }

  return (
    <div
      style={CONTAINER_STYLE}
      onPointerDownCapture={handlePointerDown}
      onClickCapture={suppressClickAfterDrag}
      onWheel={isInteractive ? handleWheel : undefined}
    >
      <GridMap
        {...props}
        ref={mapRef}
        onCameraChange={camera => {
          setContent(chooseContent(camera));
          onCameraChange?.(camera);
        }}
        captureView={view => viewCapture.captureView(view)}
        renderBaseLayer={renderBaseLayer}
        renderLabelLayer={scene => <LabelLayer scene={scene} map={props} />}
      />
      <AppText
        variant="small"
        color={colors.textMuted}
        style={[styles.credit, { bottom: (padding?.bottom ?? 0) + 2 }]}
      >
        {CREDITS[content]}
      </AppText>
    </div>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: spacing.lg,
    textShadowColor: colors.background,
    textShadowRadius: 3,
    fontSize: 9,
    lineHeight: 12,
    pointerEvents: 'none',
  },
});
