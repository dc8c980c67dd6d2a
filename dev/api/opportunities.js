import { foldText } from '@/utils/text';

import { createId, findRecord, paginate } from '../fakeRecords';

export const createRecords = () => ({ opportunities: [] });

export const findOpportunity = (records, id) =>
  findRecord(records.opportunities, id, 'opportunity_unavailable');

export const matchesSearch = (texts, searchText = '') =>
  texts.some((text) => foldText(text).includes(foldText(searchText)));

const isOwn = (records, opportunity) => opportunity.poster.shortId === records.user.shortId;

/** `records.applications` is newest first. The count cursor is the newest createdAt. */
function buildApplicantSummary(records, opportunityId) {
  const applications = records.applications.filter((item) => item.opportunityId === opportunityId);
  const countStatus = (status) => applications.filter((item) => item.status === status).length;

  return {
    submittedCount: countStatus('submitted'),
    shortlistedCount: countStatus('shortlisted'),
    declinedCount: countStatus('declined'),
    countCursor: applications[0]?.createdAt ?? '',
    recentApplicants: applications.slice(0, 3).map(({ applicant }) => pickUserSummary(applicant)),
  };
}

function pickUserSummary({ shortId, displayName, category, photoUrl }) {
  return { shortId, displayName, category, photoUrl };
}

function buildResponse(records, opportunity) {
  const application = records.ownApplications.find(
    (item) => item.opportunity?.id === opportunity.id,
  );
  return {
    ...opportunity,
    ownApplication: application ? { id: application.id, status: application.status } : null,
    applicantSummary: isOwn(records, opportunity)
      ? buildApplicantSummary(records, opportunity.id)
      : null,
  };
}

function listMatching(records, query, isMatch) {
  const opportunities = records.opportunities.filter(isMatch);
  return paginate(
    opportunities.map((opportunity) => buildResponse(records, opportunity)),
    query,
  );
}

export const handlers = {
  listOpportunities: ({ records, query }) =>
    listMatching(
      records,
      query,
      (opportunity) =>
        !isOwn(records, opportunity) &&
        ['kind', 'category'].every((name) => !query[name] || query[name] === opportunity[name]) &&
        matchesSearch([opportunity.title, opportunity.description], query.q),
    ),

  listOwnOpportunities: ({ records, query }) =>
    listMatching(records, query, (opportunity) => isOwn(records, opportunity)),

  createOpportunity({ records, body: { id = createId(), ...fields } }) {
    if (!records.opportunities.some((opportunity) => opportunity.id === id)) {
      records.opportunities.unshift({
        id,
        poster: pickUserSummary(records.user),
        status: 'open',
        createdAt: new Date().toISOString(),
        ...fields,
      });
    }
    return buildResponse(records, findOpportunity(records, id));
  },

  getOpportunity: ({ records, params }) =>
    buildResponse(records, findOpportunity(records, params.id)),

  updateOpportunity: ({ records, params, body }) =>
    buildResponse(records, Object.assign(findOpportunity(records, params.id), body)),
};
