/** Returns the first item of the list at `path` that `user` can read and `isMatch` accepts. */
export async function findListItem(user, path, isMatch = () => true, params = {}) {
  const { items } = await user.api.GET(path, { params });
  return items.find(isMatch);
}
