import { connectEventSocket } from './connectEventSocket';

function connect() {
  const sockets = [];
  const callbacks = { onOpen: jest.fn(), onDisconnect: jest.fn(), onEvent: jest.fn() };
  const disconnect = connectEventSocket({
    ...callbacks,
    createSocket() {
      sockets.push({ close: jest.fn() });
      return sockets.at(-1);
    },
  });
  return { ...callbacks, disconnect, sockets };
}

function measureReconnectDelayMs(sockets) {
  const closeTime = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  Math.random.mockRestore();
});

test('passes each message on as an event', () => {
  const { onEvent, sockets } = connect();

  sockets[0].onmessage({ data: '{"type":"contact.added"}' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'contact.added' }]]);
});

test('doubles the reconnect delay up to a maximum', () => {
  const { sockets } = connect();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(sockets));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('adds jitter to the reconnect delay', () => {
  Math.random.mockReturnValue(0.5);

  expect(measureReconnectDelayMs(connect().sockets)).toBe(750);
});

test('resets the delay after a successful connection', () => {
  const { sockets } = connect();
  measureReconnectDelayMs(sockets);
  measureReconnectDelayMs(sockets);

  sockets.at(-1).onopen();

  expect(measureReconnectDelayMs(sockets)).toBe(500);
});

test('reports one disconnect for a series of failed attempts', () => {
  const { onDisconnect, sockets } = connect();

  measureReconnectDelayMs(sockets);
  measureReconnectDelayMs(sockets);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('stops reconnecting when it is disconnected', () => {
  const { disconnect, sockets } = connect();
  sockets[0].onclose();

  disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
