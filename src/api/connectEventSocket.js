const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that clients do not reconnect together after a restart. */
function getReconnectDelayMs(failureCount) {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to GET /events open until the returned function is called.
 * @param {{ createSocket: () => WebSocket, onOpen: () => void, onDisconnect: () => void,
 *   onEvent: (event: import('./schema').components['schemas']['Event']) => void }} options
 */
export function connectEventSocket({ createSocket, onOpen, onDisconnect, onEvent }) {
  let socket;
  let reconnectTimeoutId;
  let failureCount = 0;

  function openSocket() {
    socket = createSocket();
    socket.onopen = () => {
      failureCount = 0;
      onOpen();
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    socket.onclose = () => {
      if (failureCount === 0) onDisconnect();
      reconnectTimeoutId = setTimeout(openSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
