import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createRuntime } from '@/runtime/createRuntime';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';

import { createFakeApi } from '../dev/api.fake';
import { createFakeEventServer } from '../dev/eventSocket.fake';
import { createTestServices } from './createTestServices';
import { buildUser } from './fixtures/user';

const APP_DIRECTORY = path.join(__dirname, '../src/app');
// Longer than the interval between two writes of the query cache.
const PERSISTENCE_DELAY_MS = 2500;

// Queries notify their components from a timer, outside the act scope of the test's last call.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Advances the fake timers and flushes the resulting updates. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function applyChange(change) {
  await act(async () => change());
  await advanceTime(0);
}

/** Returns the modules of src/app by route name. Each one loads when its route first opens. */
function createRouteModules(extraRoutes) {
  const routeModules = { ...extraRoutes };
  for (const fileName of readdirSync(APP_DIRECTORY, { recursive: true })) {
    const routeName = fileName.match(/^(.+)\.jsx?$/)?.[1];
    if (!routeName || routeName in routeModules) continue;
    Object.defineProperty(routeModules, routeName, {
      enumerable: true,
      get: () => require(path.join(APP_DIRECTORY, fileName)),
    });
  }
  return routeModules;
}

async function startApp(href, { services, routes, isOffline = false }) {
  jest.useFakeTimers({ now: Date.now() });
  onlineManager.setOnline(!isOffline);
  focusManager.setFocused(true);

  const runtime = createRuntime(services);
  await runtime.sessionStore.getState().restoreSession();
  renderRouter(createRouteModules(routes), {
    initialUrl: href,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  // The fonts, the current user and the screen's queries load one after another.
  for (let step = 0; step < 3; step += 1) await advanceTime(1);
  return runtime;
}

/**
 * Renders the real app at `href` with fake services and fake timers.
 * @param {string} href
 * @param {object} [options]
 * @param {object | null} [options.user] Fields of the signed-in user, or null to start signed out.
 * @param {object} [options.records] The fake API's initial records.
 * @param {Record<string, string>} [options.errors] Error codes by operationId.
 * @param {string[]} [options.paused] The operationIds whose requests stay pending.
 * @param {object} [options.services] Replacements for the fake services.
 * @param {Record<string, React.ComponentType>} [options.routes] Extra screens by route file name.
 * @param {boolean} [options.isOffline]
 */
export async function renderApp(href = '/', options = {}) {
  const { user, records, errors = {}, paused = [], routes, isOffline } = options;
  const api = createFakeApi(structuredClone({ user: buildUser(user), ...records }));
  Object.entries(errors).forEach(([operationId, code]) => api.setError(operationId, code));
  const resumeCallbacks = paused.map((operationId) => api.pause(operationId));

  const eventServer = createFakeEventServer();
  const session =
    user === null ? null : { token: 'token', userId: api.records.user.id, issuedAt: Date.now() };
  const services = { ...createTestServices({ api, eventServer, session }), ...options.services };
  const { queryClient } = await startApp(href, { services, routes, isOffline });

  return {
    api,
    eventServer,
    queryClient,
    services,
    emitEvent: (event) => applyChange(() => eventServer.emitEvent(event)),
    resumeRequests: () => applyChange(() => resumeCallbacks.forEach((resume) => resume())),
    setForeground: (value) => applyChange(() => focusManager.setFocused(value)),
    setOffline: (value) => applyChange(() => onlineManager.setOnline(!value)),
    /** Performs a cold start with the same device storage and server. */
    async restartApp(nextHref = '/', restartOptions) {
      await advanceTime(PERSISTENCE_DELAY_MS);
      screen.unmount();
      jest.clearAllTimers();
      await startApp(nextHref, { services, routes, ...restartOptions });
    },
  };
}

/** Renders `element` as a route of the signed-in app. Takes the options of renderApp. */
export function renderWithProviders(element, options) {
  return renderApp('/component', { ...options, routes: { '(main)/component': () => element } });
}
