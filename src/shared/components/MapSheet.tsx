import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useElementSize } from '../hooks/useElementSize';
import { SHARED_SHEET_PROPS, SHEET_HANDLE_HEIGHT, sheetStyles } from './sheetStyles';

const COLLAPSED_CONTENT_HEIGHT = 60;
const MAX_WINDOW_FRACTION = 0.66;

type Props = {
  /** Reports the height that the sheet covers, for the map's padding. */
  onHeightChange(height: number): void;
  /** With it, dragging down closes the sheet. Without it, dragging down collapses the sheet to its first line. */
  onClose?(): void;
  children: ReactNode;
};

/** The panel over the bottom of a map. It is as tall as its content, and scrolls when that does not fit. */
export function MapSheet({ onHeightChange, onClose, children }: Props) {
  const bottomPadding = useBottomPadding();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const [contentSize, handleContentLayout] = useElementSize();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const isClosable = onClose !== undefined;
  const collapsedHeight = SHEET_HANDLE_HEIGHT + COLLAPSED_CONTENT_HEIGHT + bottomPadding;
  const snapPoints = useMemo(
    () => (isClosable ? undefined : [collapsedHeight]),
    [collapsedHeight, isClosable],
  );
  const height = isCollapsed
    ? collapsedHeight
    : Math.min(maxHeight, SHEET_HANDLE_HEIGHT + contentSize.height);
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  return (
    <BottomSheet
      {...SHARED_SHEET_PROPS}
      index={isClosable ? 0 : 1}
      snapPoints={snapPoints}
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose={isClosable}
      onChange={index => setIsCollapsed(!isClosable && index === 0)}
      onClose={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onLayout={handleContentLayout}
          style={[sheetStyles.content, { paddingBottom: bottomPadding }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
