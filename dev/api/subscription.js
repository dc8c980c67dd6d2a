import { addMonths } from 'date-fns';

export const handlers = {
  submitReceipt: ({ records }) =>
    Object.assign(records.user, { plan: 'pro', proUntil: addMonths(new Date(), 1).toISOString() }),
};
