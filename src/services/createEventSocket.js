/** Opens a WebSocket with the bearer token in its handshake, which React Native supports. */
export function createEventSocket(url, token) {
  return new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
