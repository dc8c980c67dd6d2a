import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`PATH has none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  return executablePath;
}

/** @param {string[]} [args] Chromium's command-line flags. */
export function createLaunchOptions(args = []) {
  return { executablePath: findChromium(), args };
}
