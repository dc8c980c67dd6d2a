import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import { ApiError } from '@/api/ApiError';
import { REQUEST_TIMEOUT_MS } from '@/api/createApiClient';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

// exchangeCodeAsync has no timeout and takes no abort signal.
function exchangeCode(config) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new ApiError('timeout')), REQUEST_TIMEOUT_MS);
    exchangeCodeAsync(config, GOOGLE_ENDPOINTS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** @param {string} clientId The OAuth client of this platform. */
export function createGoogleAuth(clientId) {
  const redirectUri = `${applicationId}:/oauthredirect`;

  return {
    /**
     * Runs the authorization code flow with PKCE in the system browser.
     * @returns {Promise<string | null>} Google's ID token, or null if the user cancelled.
     */
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      // access_denied is the Cancel button of Google's consent page.
      if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCode({
        clientId,
        redirectUri,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier },
      });
      if (!idToken) throw new Error("Google's token response has no id_token");
      return idToken;
    },
  };
}
