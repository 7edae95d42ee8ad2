import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

function chromiumOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
}

/** The Chromium at `CHROMIUM_PATH` or on the path, or else an installed Chrome. */
export function launchChromium(args: string[] = []) {
  const executablePath = process.env.CHROMIUM_PATH ?? chromiumOnPath();
  return chromium.launch({
    executablePath,
    channel: executablePath ? undefined : 'chrome',
    args: ['--disable-gpu', '--disable-quic', ...args],
  });
}
