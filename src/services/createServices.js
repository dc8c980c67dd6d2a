import { billing } from './billing';
import { createGoogleAuth } from './createGoogleAuth';
import { createPush } from './createPush';
import { deviceServices } from './deviceServices';
import { readBuildSettings } from './readBuildSettings';

/**
 * Everything that an entry point passes to registerApp. `RootWrapper` is an optional component
 * around the navigator, for a service that renders a dialog.
 * @typedef {ReturnType<typeof createServices> & { RootWrapper?: React.ComponentType }} Services
 */

/** Creates the production services. */
export function createServices() {
  const { apiUrl, googleClientId } = readBuildSettings();

  return {
    ...deviceServices,
    apiUrl,
    auth: createGoogleAuth(googleClientId),
    billing,
    fetch,
    push: createPush(),
  };
}
