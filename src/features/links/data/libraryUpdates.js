// Pure functions from one LinkLibrary to the next. They keep the identity of unchanged links, so
// that those rows do not render again. They are idempotent, because a pending update may be applied
// to a refetched library that already contains it.

function upsertRecord(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : records.with(index, record);
}

function insertBefore(records, record, isSuccessor) {
  const otherRecords = records.filter(({ id }) => id !== record.id);
  const index = otherRecords.findIndex(isSuccessor);
  return otherRecords.toSpliced(index === -1 ? otherRecords.length : index, 0, record);
}

/** Sets `fields` on the given links. A link that changes group moves to the end of it. */
export function setLinkFields(library, linkIds, fields) {
  const linksById = new Map(library.links.map((link) => [link.id, link]));
  for (const link of linkIds.map((id) => linksById.get(id)).filter(Boolean)) {
    const updatedLink = { ...link, ...fields };
    if (updatedLink.groupId !== link.groupId) linksById.delete(link.id);
    linksById.set(link.id, updatedLink);
  }
  return { ...library, links: [...linksById.values()] };
}

export function putLink(library, link) {
  if (library.links.some(({ id }) => id === link.id)) {
    return setLinkFields(library, [link.id], link);
  }
  return { ...library, links: [...library.links, link] };
}

export function removeLinks(library, linkIds) {
  const removedIds = new Set(linkIds);
  return { ...library, links: library.links.filter(({ id }) => !removedIds.has(id)) };
}

/** Moves a link before `nextLinkId`, or to the end of the group if that link is not in it. */
export function positionLink(library, { linkId, groupId, nextLinkId }) {
  const link = library.links.find(({ id }) => id === linkId);
  if (!link) return library;
  const isSuccessor = (other) => other.id === nextLinkId && other.groupId === groupId;
  return { ...library, links: insertBefore(library.links, { ...link, groupId }, isSuccessor) };
}

export function putGroup(library, group) {
  return { ...library, groups: upsertRecord(library.groups, group) };
}

/** Removes a group and appends its links to the ungrouped ones. */
export function removeGroup(library, groupId) {
  const linkIds = library.links.filter((link) => link.groupId === groupId).map(({ id }) => id);
  const groups = library.groups.filter(({ id }) => id !== groupId);
  return setLinkFields({ ...library, groups }, linkIds, { groupId: null });
}

/** Moves a group before `nextGroupId`, or to the end if that is null. */
export function positionGroup(library, { groupId, nextGroupId }) {
  const group = library.groups.find(({ id }) => id === groupId);
  if (!group) return library;
  return {
    ...library,
    groups: insertBefore(library.groups, group, ({ id }) => id === nextGroupId),
  };
}
