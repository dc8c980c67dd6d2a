import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderReview } from '@test/applicantReview';
import { buildApplication } from '@test/fixtures/applications';
import { advanceTime } from '@test/renderApp';

/** Swipes the only card and returns the status that the server then holds. */
async function swipeCard({ locale = 'en', endState = State.END, ...gestureValues }) {
  const application = buildApplication('Ana');
  const { api } = await renderReview([application], { user: { locale } });
  await screen.findByText('Ana');

  fireGestureHandler(getByGestureTestId(`swipe-${application.id}`), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    gestureValues,
    { state: endState, ...gestureValues },
  ]);
  await advanceTime(500);
  return api.records.applications[0].status;
}

test.each([
  { locale: 'en', translationX: 150, expectedStatus: 'shortlisted' },
  { locale: 'en', translationX: -150, expectedStatus: 'declined' },
  { locale: 'ar', translationX: -150, expectedStatus: 'shortlisted' },
  { locale: 'ar', translationX: 150, expectedStatus: 'declined' },
])(
  'a swipe by $translationX in $locale gives $expectedStatus',
  async ({ expectedStatus, ...swipe }) => {
    expect(await swipeCard(swipe)).toBe(expectedStatus);
  },
);

test('a short flick decides', async () => {
  expect(await swipeCard({ translationX: 60, velocityX: 1500 })).toBe('shortlisted');
});

test.each([
  ['a short drag', { translationX: 60 }],
  ['a drag that is flicked back', { translationX: 130, velocityX: -6000 }],
  ['a swipe that the system cancels', { translationX: 150, endState: State.CANCELLED }],
])('%s decides nothing', async (_, swipe) => {
  expect(await swipeCard(swipe)).toBe('submitted');
});

test('a screen reader decides through the actions of the card', async () => {
  const { api } = await renderReview([buildApplication('Ana')]);
  const card = await screen.findByRole('button', { name: /I can start next week/ });
  const action = card.props.accessibilityActions.find(({ label }) => label === 'Shortlist');

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime(100);

  expect(api.records.applications[0].status).toBe('shortlisted');
});
