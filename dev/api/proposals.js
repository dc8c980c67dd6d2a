import { createId, findRecord, paginate } from '../fakeRecords';

export const createRecords = () => ({ proposals: [] });

export const handlers = {
  listProposals: ({ records, query }) =>
    paginate(
      records.proposals.filter(({ direction }) => direction === (query.direction ?? 'received')),
      query,
    ),

  createProposal({ records, body: { id = createId(), recipientShortId: shortId, title, body } }) {
    const proposal = {
      id,
      direction: 'sent',
      otherUser: { shortId, displayName: shortId, category: 'other', photoUrl: null },
      title,
      body,
      status: 'pending',
      createdAt: new Date().toISOString(),
    };
    records.proposals.unshift(proposal);
    return proposal;
  },

  getProposal: ({ records, params }) => findRecord(records.proposals, params.id),

  updateProposal: ({ records, params, body }) =>
    Object.assign(findRecord(records.proposals, params.id), body),
};
