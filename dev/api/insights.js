import { buildInsights } from '@test/fixtures/insights';

/** `insightTotals` overrides the `views` and `taps` of buildInsights. */
export const createRecords = () => ({ insightTotals: {}, topLinks: [] });

export const handlers = {
  getInsights: ({ records, query: { days = 7 } }) =>
    buildInsights({
      dayCount: Number(days),
      ...records.insightTotals,
      topLinks: records.user.plan === 'pro' ? records.topLinks : undefined,
    }),
};
