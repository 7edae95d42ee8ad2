import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { fileCamera } from './camera';
import { launchChromium } from './chromium';

// No taller or faster than the tests need, since the decoder searches every frame.
export const camera = fileCamera({ height: 272, framesPerSecond: 6, folder: process.env.TEST_FOLDER });

// Each page must fit it: in full screen, the wheel does nothing beyond its edge.
const SCREEN = '--screen-info={1280x900}';

const thrift = [
  // Few pages live long enough to repay V8's optimising compilers.
  '--js-flags=--invocation-count-for-maglev=4000 --no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering --no-flush-bytecode',
  // These are for Chromium's own window. Playwright tells each page what it prefers.
  '--force-prefers-reduced-motion',
  '--animation-duration-scale=0',
];
// Each adds work to a navigation, a request or a camera's start, and changes nothing that a test sees.
const featuresOff = ['BackForwardCache', 'BackgroundResourceFetch', 'LeftHandSideActivityIndicators', 'RenderDocument'];

/** Jest has no hook for a worker's end. Playwright ends Chromium at exit, so it only must not keep the worker alive. */
async function launchUnreferenced() {
  const children = [];
  const note = ({ process: child }) => children.push(child);
  subscribe('child_process', note);
  const browser = await launchChromium([...camera.flags, SCREEN, ...thrift], featuresOff);
  unsubscribe('child_process', note);
  for (const handle of children.flatMap((child) => [child, ...child.stdio])) handle?.unref();
  return browser;
}

let launching;

/** One Chromium for all of a worker's test files. */
export const workerChromium = () => (launching ??= launchUnreferenced());

/** Even headless, Chromium draws and animates its tabs and address bar, at more cost than the page. */
export async function hideToolbars(devTools) {
  const { windowId } = await devTools.send('Browser.getWindowForTarget');
  await devTools.send('Browser.setWindowBounds', { windowId, bounds: { windowState: 'fullscreen' } });
}
