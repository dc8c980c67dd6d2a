import { createId, findRecord, paginate } from '../fakeRecords';

export const createRecords = () => ({ places: [], placeSearchResults: [] });

export const handlers = {
  searchPlaces: ({ records }) => ({ items: records.placeSearchResults }),
  listPlaces: ({ records, query }) => paginate(records.places, query),

  createPlace({ records, body: { id = createId(), providerPlaceId } }) {
    const result = records.placeSearchResults.find(
      (item) => item.providerPlaceId === providerPlaceId,
    );
    const place = { ...result, id, createdAt: new Date().toISOString() };
    records.places.unshift(place);
    return place;
  },
  renamePlace: ({ records, params, body }) =>
    Object.assign(findRecord(records.places, params.id), body),
  deletePlace({ records, params }) {
    records.places = records.places.filter(({ id }) => id !== params.id);
  },
};
