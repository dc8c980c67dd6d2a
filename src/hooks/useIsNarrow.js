import { useWindowDimensions } from 'react-native';

/** Whether the window is narrower than `minWidth` points, which grows with the text size. */
export function useIsNarrow(minWidth = 360) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
