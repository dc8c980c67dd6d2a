import { openApi } from '../../dev/contract';
import { TEXT_LIMITS } from './textLimits';

const { parameters, schemas } = openApi.components;

test.each([
  ['applicationMessage', schemas.ApplicationCreate.properties.message],
  ['bio', schemas.ProfileUpdate.properties.bio],
  ['displayName', schemas.ProfileUpdate.properties.displayName],
  ['groupName', schemas.LinkGroupCreate.properties.name],
  ['linkTitle', schemas.LinkTitle],
  ['note', schemas.ApplicationUpdate.properties.reviewNote],
  ['note', schemas.ReportCreate.properties.note],
  ['opportunityDescription', schemas.OpportunityCreate.properties.description],
  ['opportunityTitle', schemas.OpportunityCreate.properties.title],
  ['placeName', schemas.PlaceUpdate.properties.name],
  ['proposalBody', schemas.ProposalCreate.properties.body],
  ['proposalTitle', schemas.ProposalCreate.properties.title],
  ['searchQuery', parameters.SearchText.schema],
])("%s equals the API's maxLength", (name, schema) => {
  expect(TEXT_LIMITS[name]).toBe(schema.maxLength);
});
