import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_CODE_SIZE = 208;
const MAX_CODE_SIZE = 320;
// The space that everything but the code takes, at the default text size.
const RESERVED_WIDTH = 72;
const RESERVED_HEIGHT = 488;
const COMPACT_RESERVED_HEIGHT = 404;

/** Sizes the code so that Share fits the window. `isCompact` gives up the photo for the code. */
export function useShareLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  const isCompact = safeHeight - RESERVED_HEIGHT < MIN_CODE_SIZE;
  const availableSize = Math.min(
    width - RESERVED_WIDTH,
    safeHeight - (isCompact ? COMPACT_RESERVED_HEIGHT : RESERVED_HEIGHT),
    MAX_CODE_SIZE,
  );

  return { isCompact, codeSize: Math.max(Math.floor(availableSize), MIN_CODE_SIZE) };
}
