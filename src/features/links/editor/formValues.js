import { getDuplicateKey } from '../getDuplicateKey';
import { parseLinkInput } from '../parseLinkInput';
import { getPlatform, PLATFORMS } from '../platforms';

function formatInput({ platform, handle, url }) {
  if (!handle) return url;
  return getPlatform(platform).inputKind === 'phone' ? `+${handle}` : `@${handle}`;
}

/** Returns the editor's initial values for `link`, or for a new link in the group `groupId`. */
export function getDefaultValues(link, groupId) {
  if (!link) return { platform: PLATFORMS[0].id, input: '', title: '', groupId, isPublic: true };
  return {
    platform: link.platform,
    input: formatInput(link),
    title: link.title ?? '',
    groupId: link.groupId,
    isPublic: link.isPublic,
  };
}

/** Parses the input. An unedited input keeps the target of `link`, even if the rules refuse it. */
export function getTarget({ platform, input }, link) {
  if (link && platform === link.platform && input === formatInput(link)) {
    return { platform, handle: link.handle, url: link.url };
  }
  return parseLinkInput({ platform, input });
}

export function findDuplicateLink(links, target) {
  const key = getDuplicateKey(target);
  return links.find((link) => getDuplicateKey(link) === key);
}

/** Returns the user's most frequent handle as an input, if it makes a new link on `platform`. */
export function suggestInput(links, platform) {
  const counts = new Map();
  for (const input of links.map(formatInput).filter((text) => text.startsWith('@'))) {
    counts.set(input, (counts.get(input) ?? 0) + 1);
  }
  const [input] = [...counts.keys()].sort(
    (first, second) => counts.get(second) - counts.get(first),
  );
  if (!input) return null;

  const target = parseLinkInput({ platform, input });
  return target.errorCode || findDuplicateLink(links, target) ? null : input;
}
