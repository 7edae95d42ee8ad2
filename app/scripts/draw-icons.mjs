// Redraws the phones' icons and launch images from web/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

const icon = readFileSync('web/icon.svg', 'utf8');
const android = 'android/app/src/main/res/mipmap-xxxhdpi';
const ios = 'ios/IolManagement/Images.xcassets';

const images = [
  { path: `${android}/ic_launcher.png`, size: 192 },
  // Launchers show the middle two thirds, over a ground of the brand's colour.
  { path: `${android}/ic_launcher_foreground.png`, size: 432, style: 'rect { fill: none } svg { scale: calc(2 / 3) }' },
  // iOS rounds the corners itself, and the App Store refuses transparency.
  { path: `${ios}/AppIcon.appiconset/icon.png`, size: 1024, style: 'rect { rx: 0 }', isOpaque: true },
  { path: `${ios}/LaunchIcon.imageset/icon.png`, size: 288 },
];

const executablePath = process.env.CHROMIUM_PATH;
const browser = await chromium.launch(executablePath ? { executablePath } : { channel: 'chrome' });
const page = await browser.newPage();
for (const { path, size, style = '', isOpaque } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${icon}`);
  await page.screenshot({ path, omitBackground: !isOpaque });
}
await browser.close();
