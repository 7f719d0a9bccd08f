import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type CameraHandle = {
  /** Resolves to a URI that `Image` can show. */
  takePhoto(): Promise<string>;
};

export type CameraViewProps = {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  /** Called when the phone has no usable camera. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
};

export type CameraView = ComponentType<CameraViewProps>;

export interface ViewCapture {
  /** Renders a view with `collapsable={false}` to a JPEG cache file, and resolves to its path. */
  captureView(view: RefObject<View | null>): Promise<string>;
}
