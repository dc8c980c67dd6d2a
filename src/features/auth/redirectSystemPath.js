const OAUTH_REDIRECT_PATTERN = /^(?:[\w.+-]+:)?\/+oauthredirect\b/;

/**
 * Hides Google's redirect, which expo-auth-session consumes, from the router.
 * @param {{ path: string, initial: boolean }} intent `initial` is true if the URL launched the app.
 * @returns {string | null} The URL to open, or null to stay on the current screen.
 */
export function redirectSystemPath({ path, initial }) {
  if (!OAUTH_REDIRECT_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
