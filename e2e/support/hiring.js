/** Posts an opportunity as `poster`. `fields` overrides the OpportunityCreate. */
export function postOpportunity(poster, fields) {
  return poster.api.POST('/opportunities', {
    body: {
      kind: 'hiring',
      title: 'Editor for a travel series',
      description: 'Six episodes of twelve minutes, cut remotely in March.',
      category: 'video_editor',
      ...fields,
    },
  });
}

export function applyToOpportunity(applicant, opportunity, body = {}) {
  return applicant.api.POST('/opportunities/{id}/applications', {
    params: { path: { id: opportunity.id } },
    body,
  });
}
