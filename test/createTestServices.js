import { createFakeAuth } from '../dev/auth.fake';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakePush } from '../dev/push.fake';

function createMemoryTokenStorage(initialSession) {
  let storedSession = initialSession;
  return {
    readSession: async () => storedSession,
    async saveSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}

/** @returns {import('@/services/createServices').Services} */
export function createTestServices({ api, eventServer, session }) {
  return {
    apiUrl: 'https://api.example.com',
    auth: createFakeAuth({ selectSubject: async () => 'maya' }),
    billing: createFakeBilling(),
    clearCachedFiles: jest.fn(async () => {}),
    createEventSocket: eventServer.createEventSocket,
    createUploadFile: jest.fn(async (uri) => uri),
    fetch: api.fetch,
    fileExporter: { shareJson: jest.fn(async () => {}) },
    imageExporter: { saveImage: jest.fn(async () => 'saved'), shareImage: jest.fn(async () => {}) },
    layoutDirection: { applyDirection: jest.fn(async () => {}) },
    push: createFakePush(),
    tokenStorage: createMemoryTokenStorage(session),
  };
}
