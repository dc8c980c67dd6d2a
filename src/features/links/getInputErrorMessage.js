import { TEXT_LIMITS } from '@/constants/textLimits';

import { getPlatform, getPlatformName } from './platforms';

/** Describes an error code of parseLinkInput or extractLinks. */
export function getInputErrorMessage({ errorCode, platform }, t) {
  return t(`links.inputErrors.${errorCode}`, {
    platform: getPlatformName(getPlatform(platform), t),
    max: TEXT_LIMITS.url,
  });
}
