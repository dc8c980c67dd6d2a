import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme';

const MODAL = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
// SheetScreen draws and animates its own backdrop.
const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: 'transparent' },
};

const OPTIONS_BY_ROUTE_NAME = {
  // The paywall links to these two, and iOS would push a card behind its modal.
  'legal/privacy': MODAL,
  'legal/terms': MODAL,
  'links/edit': SHEET,
  'links/paste': SHEET,
  // On iOS 26, a swipe back from anywhere would take the swipe that shortlists an applicant.
  'opportunities/[opportunityId]/applicants': { fullScreenGestureEnabled: false },
  paywall: MODAL,
  'proposals/new': SHEET,
  // A card, so that the scanned profile is pushed above it and can be swiped back.
  scan: { animation: 'slide_from_bottom' },
  share: MODAL,
};

/** Returns the `screenOptions` function of the app's stacks. */
export function useStackOptions() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animationDuration: 250,
    ...OPTIONS_BY_ROUTE_NAME[route.name],
    ...(isMotionReduced && { animation: 'fade' }),
  });
}
