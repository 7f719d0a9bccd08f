import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** True on a small phone, where a screen needs its compact layout to fit without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
