import { paginate } from '../fakeRecords';

export const createRecords = () => ({ blocks: [], reports: [] });

export const handlers = {
  listBlocks: ({ records, query }) => paginate(records.blocks, query),

  blockUser: ({ records, params }) => {
    const createdAt = new Date().toISOString();
    records.blocks.unshift({ shortId: params.shortId, displayName: null, createdAt });
  },

  unblockUser: ({ records, params }) => {
    records.blocks = records.blocks.filter((block) => block.shortId !== params.shortId);
  },

  createReport: ({ records, body }) => {
    const createdAt = new Date().toISOString();
    records.reports.push({ reason: body.reason, note: body.note ?? null, createdAt });
  },
};
