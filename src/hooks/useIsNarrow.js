import { useWindowDimensions } from 'react-native';

/** Whether the window is narrower than `minWidth` points, which grows with the text size. */
export function useIsNarrow(minWidth = 360) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** Whether the text is so large that a line holds only two or three words: about 150% on a phone. */
export function useHasLargeText() {
  return useIsNarrow(260);
}
