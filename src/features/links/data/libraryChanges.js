import {
  positionGroup,
  positionLink,
  putGroup,
  putLink,
  removeGroup,
  removeLinks,
  setLinkFields,
} from './libraryUpdates';
import { buildCreateBody, getChangedFields } from './linkDraft';

/**
 * @typedef {import('@/api/schema').components['schemas']['LinkLibrary']} LinkLibrary
 * @typedef {(library: LinkLibrary) => LinkLibrary} LibraryUpdate
 *
 * @typedef {object} LibraryChange The variables of useLibraryMutation.
 * @property {(api: object, library: LinkLibrary) => Promise<LibraryUpdate>} sendRequest Receives
 *   the confirmed library and resolves to the update that stores the response in it.
 * @property {LibraryUpdate} [applyOptimistically] Shows the change while it is pending.
 */

const buildPathParams = (id) => ({ path: { id } });

/** `sendRequest` resolves to the whole library, or to nothing when `update` is the exact result. */
function buildOptimisticChange(update, sendRequest) {
  return {
    applyOptimistically: update,
    async sendRequest(api, library) {
      const savedLibrary = await sendRequest(api, update(library));
      return savedLibrary ? () => savedLibrary : update;
    },
  };
}

/**
 * Sends the fields in which `draft` differs from `link`, if any. It also follows each create: after
 * a lost response, a retry returns the link as first stored, without the edits made since.
 */
async function saveChangedFields(api, link, draft) {
  const body = getChangedFields(link, draft);
  if (Object.keys(body).length === 0) return link;
  return api.PATCH('/links/{id}', { params: buildPathParams(link.id), body });
}

/** @returns {LibraryChange} */
export function createLink(draft) {
  return {
    async sendRequest(api) {
      const storedLink = await api.POST('/links', { body: buildCreateBody(draft) });
      const link = await saveChangedFields(api, storedLink, draft);
      return (library) => putLink(library, link);
    },
  };
}

/** @returns {LibraryChange} */
export function createLinks(drafts) {
  return {
    async sendRequest(api) {
      const body = { links: drafts.map(buildCreateBody) };
      let library = await api.POST('/links/batch', { body });
      for (const draft of drafts) {
        const storedLink = library.links.find(({ id }) => id === draft.id);
        library = putLink(library, await saveChangedFields(api, storedLink, draft));
      }
      return () => library;
    },
  };
}

/** @returns {LibraryChange} */
export function editLink(link, draft) {
  return {
    async sendRequest(api) {
      const savedLink = await saveChangedFields(api, link, draft);
      return (library) => (savedLink === link ? library : putLink(library, savedLink));
    },
  };
}

/** @returns {LibraryChange} */
export function pinLink(linkId, pinned) {
  return {
    applyOptimistically: (library) => setLinkFields(library, [linkId], { pinned }),
    async sendRequest(api) {
      const params = buildPathParams(linkId);
      const link = await api.PATCH('/links/{id}', { params, body: { pinned } });
      return (library) => putLink(library, link);
    },
  };
}

/** @param {{ groupId?: string | null, isPublic?: boolean }} fields */
export function updateLinks(ids, fields) {
  return buildOptimisticChange(
    (library) => setLinkFields(library, ids, fields),
    (api) => api.PATCH('/links/batch', { body: { ids, ...fields } }),
  );
}

export function deleteLinks(ids) {
  return buildOptimisticChange(
    (library) => removeLinks(library, ids),
    (api) => api.POST('/links/batch-delete', { body: { ids } }),
  );
}

/**
 * The order is computed when the request is sent, so it includes no earlier move that failed. It
 * lists only the destination group, so it overwrites no other group's order.
 * @param {{ linkId: string, groupId: string | null, nextLinkId: string | null }} move
 */
export function moveLink(move) {
  return buildOptimisticChange(
    (library) => positionLink(library, move),
    (api, updatedLibrary) => {
      const links = updatedLibrary.links
        .filter(({ groupId }) => groupId === move.groupId)
        .map(({ id, groupId }) => ({ id, groupId }));
      return api.PUT('/links/order', { body: { links } });
    },
  );
}

/** @returns {LibraryChange} */
export function renameGroup({ id, name }) {
  return {
    async sendRequest(api) {
      const params = buildPathParams(id);
      const group = await api.PATCH('/link-groups/{id}', { params, body: { name } });
      return (library) => putGroup(library, group);
    },
  };
}

/** @returns {LibraryChange} */
export function createGroup({ id, name }) {
  return {
    async sendRequest(api) {
      const group = await api.POST('/link-groups', { body: { id, name } });
      // After a lost response, a retry returns the group under the name that was first stored.
      if (group.name !== name) return renameGroup({ id, name }).sendRequest(api);
      return (library) => putGroup(library, group);
    },
  };
}

/** @param {{ groupId: string, nextGroupId: string | null }} move */
export function moveGroup(move) {
  return buildOptimisticChange(
    (library) => positionGroup(library, move),
    (api, { groups }) =>
      api.PUT('/links/order', { body: { groupIds: groups.map(({ id }) => id) } }),
  );
}

export function deleteGroup(groupId) {
  return buildOptimisticChange(
    (library) => removeGroup(library, groupId),
    (api) => api.DELETE('/link-groups/{id}', { params: buildPathParams(groupId) }),
  );
}
