export const OPPORTUNITY_KIND_ICONS = { crew: 'people', hiring: 'cash' };

export const OPPORTUNITY_KINDS = Object.keys(OPPORTUNITY_KIND_ICONS);
