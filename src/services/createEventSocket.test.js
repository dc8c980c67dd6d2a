import { createEventSocket } from './createEventSocket';

test('sends the token in the handshake header, not in the URL', () => {
  globalThis.WebSocket = jest.fn();

  createEventSocket('wss://api.example.com/events', 'token-1');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/events', null, {
    headers: { Authorization: 'Bearer token-1' },
  });
});
