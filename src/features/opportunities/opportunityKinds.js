export const OPPORTUNITY_KIND_ICONS = { crew: 'people', hiring: 'briefcase' };

export const OPPORTUNITY_KINDS = Object.keys(OPPORTUNITY_KIND_ICONS);
