import { captureRef } from 'react-native-view-shot';

const SESSION_KEY = 'dev.session';

function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

async function downloadImage(viewRef, { fileName }) {
  downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
}

/** The browser's counterparts of src/services/deviceServices.js. Exports become downloads. */
export const browserServices = {
  async clearCachedFiles() {},

  // A browser cannot set handshake headers. Only the development server accepts this form.
  createEventSocket: (url, token) => new WebSocket(url, ['bearer', token]),

  createUploadFile: async (uri) => (await fetch(uri)).blob(),

  fileExporter: {
    async shareJson(data, { fileName }) {
      const blob = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
      downloadFile(URL.createObjectURL(blob), fileName);
    },
  },

  imageExporter: {
    shareImage: downloadImage,
    async saveImage(viewRef, options) {
      await downloadImage(viewRef, options);
      return 'saved';
    },
  },

  layoutDirection: {
    async applyDirection(direction) {
      document.documentElement.dir = direction;
    },
  },

  tokenStorage: {
    readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
    saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(SESSION_KEY),
  },
};
