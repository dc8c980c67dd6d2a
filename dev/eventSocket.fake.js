/** Creates in-memory sockets for GET /events, with controls for the server's side. */
export function createFakeEventServer() {
  const openSockets = new Set();

  return {
    openSockets,
    createEventSocket(url, token) {
      const socket = { url, token, close: () => openSockets.delete(socket) };
      openSockets.add(socket);
      Promise.resolve().then(() => socket.onopen?.());
      return socket;
    },
    emitEvent(event) {
      openSockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(event) }));
    },
    closeSockets() {
      for (const socket of [...openSockets]) {
        socket.close();
        socket.onclose();
      }
    },
  };
}
