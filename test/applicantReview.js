import { screen } from '@testing-library/react-native';

import { REVIEWED_OPPORTUNITY } from './fixtures/applications';
import { renderApp } from './renderApp';

export const REVIEW_PATH = `/opportunities/${REVIEWED_OPPORTUNITY.id}/applicants`;

/** Renders the applicant review of REVIEWED_OPPORTUNITY. Takes the options of renderApp. */
export function renderReview(applications, options) {
  return renderApp(REVIEW_PATH, {
    records: { opportunities: [REVIEWED_OPPORTUNITY], applications },
    ...options,
  });
}

export function getTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

/** Returns the bodies of the updateApplication requests that contain `fieldName`. */
export function getApplicationUpdates(api, fieldName) {
  return api
    .getRequests('updateApplication')
    .map(({ body }) => body)
    .filter((body) => fieldName in body);
}

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the names on the rendered cards of the New tab, from top to bottom. */
export function getNewApplicantNames() {
  return screen
    .queryAllByLabelText(/^Shortlist /)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((button) => button.props.accessibilityLabel.replace('Shortlist ', ''));
}
