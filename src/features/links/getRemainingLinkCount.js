/** Returns how many links the user's plan allows in addition to `linkCount`. */
export function getRemainingLinkCount(user, linkCount) {
  return user.plan === 'pro' ? Infinity : Math.max(user.freePlanLimits.linkCount - linkCount, 0);
}
