import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const unwantedFeatures = [
  // Even headless, each window would build its address bar's pop-ups and a spare process: over a second a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last such list, so these repeat what Playwright turns off for steadiness and quiet.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function chromiumOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
}

/** The Chromium at `CHROMIUM_PATH` or on the path, or else an installed Chrome. */
export function launchChromium(args: string[] = [], featuresOff: string[] = []) {
  const executablePath = process.env.CHROMIUM_PATH ?? chromiumOnPath();
  return chromium.launch({
    executablePath,
    channel: executablePath ? undefined : 'chrome',
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${[...unwantedFeatures, ...featuresOff]}`, ...args],
  });
}
