/**
 * A link as a form submits it. `title` is normalized, and empty for none.
 * @typedef {import('../parseLinkInput').LinkTarget
 *   & { id: string, title: string, groupId: string | null, isPublic: boolean }} LinkDraft
 */

function getTargetFields({ platform, handle, url }) {
  return handle ? { platform, handle } : { platform, url };
}

/** @param {LinkDraft} draft */
export function buildCreateBody(draft) {
  const { id, title, groupId, isPublic } = draft;
  return { id, ...getTargetFields(draft), title, groupId, isPublic };
}

/**
 * Returns the LinkUpdate that turns `link` into `draft`. Unchanged fields are omitted, so that it
 * does not revert an edit made on another device.
 * @param {LinkDraft} draft
 */
export function getChangedFields(link, draft) {
  const { platform, url, title, groupId, isPublic } = draft;
  return {
    ...((platform !== link.platform || url !== link.url) && getTargetFields(draft)),
    ...(title !== (link.title ?? '') && { title }),
    ...(groupId !== link.groupId && { groupId }),
    ...(isPublic !== link.isPublic && { isPublic }),
  };
}
