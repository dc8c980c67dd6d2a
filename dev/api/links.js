import { buildHandleTarget } from '@/features/links/input/handle';
import { getPlatform } from '@/features/links/platforms';

import { createId, findRecord } from '../fakeRecords';

export const createRecords = () => ({ linkGroups: [], links: [] });

function getLibrary({ linkGroups, links }) {
  return { groups: linkGroups, links };
}

function appendLink(records, link) {
  records.links = [...records.links.filter(({ id }) => id !== link.id), link];
}

function updateLink(records, link, { platform, handle, url, ...fields }) {
  if ('groupId' in fields && fields.groupId !== link.groupId) appendLink(records, link);
  if (handle) Object.assign(link, buildHandleTarget(getPlatform(platform), handle));
  if (url) Object.assign(link, { platform, handle: null, url });
  return Object.assign(link, fields, fields.title === '' && { title: null });
}

function createLink(records, { id = createId(), ...fields }) {
  const storedLink = records.links.find((link) => link.id === id);
  if (storedLink) return storedLink;

  const createdAt = new Date().toISOString();
  const link = { id, groupId: null, title: null, pinned: false, tapCount: 0, createdAt };
  appendLink(records, link);
  return updateLink(records, link, { ...fields, position: records.links.length });
}

/** Returns the records that `ids` lists, in that order, followed by the others. */
function orderByIds(records, ids) {
  const listedRecords = ids.flatMap((id) => records.filter((record) => record.id === id));
  return [...new Set([...listedRecords, ...records])];
}

export const handlers = {
  getLinkLibrary: ({ records }) => getLibrary(records),
  createLink: ({ records, body }) => createLink(records, body),
  createLinks({ records, body }) {
    body.links.forEach((link) => createLink(records, link));
    return getLibrary(records);
  },
  updateLink: ({ records, params, body }) =>
    updateLink(records, findRecord(records.links, params.id), body),
  updateLinks({ records, body: { ids, ...fields } }) {
    ids.forEach((id) => updateLink(records, findRecord(records.links, id), fields));
    return getLibrary(records);
  },
  deleteLink({ records, params }) {
    records.links = records.links.filter(({ id }) => id !== params.id);
  },
  deleteLinks({ records, body }) {
    records.links = records.links.filter(({ id }) => !body.ids.includes(id));
  },
  reorderLinks({ records, body: { groupIds = [], links = [] } }) {
    const linkIds = links.map(({ id }) => id);
    links.forEach((entry) => Object.assign(findRecord(records.links, entry.id), entry));
    records.links = orderByIds(records.links, linkIds);
    records.linkGroups = orderByIds(records.linkGroups, groupIds);
    return getLibrary(records);
  },
  recordLinkTap() {},

  createLinkGroup({ records, body: { id = createId(), name } }) {
    if (!records.linkGroups.some((group) => group.id === id)) {
      records.linkGroups.push({ id, name, position: records.linkGroups.length });
    }
    return findRecord(records.linkGroups, id);
  },
  renameLinkGroup: ({ records, params, body }) =>
    Object.assign(findRecord(records.linkGroups, params.id, 'link_group_not_found'), body),
  deleteLinkGroup({ records, params }) {
    records.linkGroups = records.linkGroups.filter(({ id }) => id !== params.id);
    records.links
      .filter(({ groupId }) => groupId === params.id)
      .forEach((link) => updateLink(records, link, { groupId: null }));
  },
};
