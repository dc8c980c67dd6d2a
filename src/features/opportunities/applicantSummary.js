/** @typedef {import('@/api/schema').components['schemas']['ApplicantSummary']} ApplicantSummary */

/** The field of an ApplicantSummary that counts each application status. */
export const COUNT_FIELDS = {
  submitted: 'submittedCount',
  shortlisted: 'shortlistedCount',
  declined: 'declinedCount',
};

/** @param {ApplicantSummary} summary */
export function countApplicants(summary) {
  return summary.submittedCount + summary.shortlistedCount + summary.declinedCount;
}

/** Returns `opportunity` with one applicant counted under `toStatus` instead of `fromStatus`. */
export function moveApplicantCount(opportunity, fromStatus, toStatus) {
  const applicantSummary = { ...opportunity.applicantSummary };
  // A refetch can already include the move.
  if (applicantSummary[COUNT_FIELDS[fromStatus]] === 0) return opportunity;

  applicantSummary[COUNT_FIELDS[fromStatus]] -= 1;
  applicantSummary[COUNT_FIELDS[toStatus]] += 1;
  return { ...opportunity, applicantSummary };
}
