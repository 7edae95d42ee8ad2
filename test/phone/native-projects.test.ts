import { words } from '@iol/domain';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const read = (path) => readFileSync(path, 'utf8');
const found = (path, pattern) => [...read(path).matchAll(pattern)].map(([, match]) => match);
const runInApp = (script, ...args) =>
  execFileSync(process.execPath, [`../node_modules/react-native/${script}`, ...args], { cwd: 'app', encoding: 'utf8' });

const android = 'app/android/app/src/main';
const ios = 'app/ios/IolManagement';
const xcodeProject = `${ios}.xcodeproj/project.pbxproj`;
const nativeLibraries = Object.keys(JSON.parse(read('app/package.json')).dependencies).filter((name) =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);

test('autolinking finds both projects, and every native library for both', () => {
  const { project, dependencies } = JSON.parse(runInApp('cli.js', 'config'));
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);

  expect(project.android).toMatchObject({ applicationId: 'com.iolmanagement.app', mainActivity: '.MainActivity' });
  expect(new Set(found(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g))).toEqual(
    new Set(['com.iolmanagement.app']),
  );
  expect(project.ios.xcodeProject.name).toMatch(/^IolManagement\./);
  expect(linked.map(({ name }) => name).sort()).toEqual(nativeLibraries.sort());
});

test('codegen understands every library that has a specification', () => {
  const specifications = nativeLibraries.flatMap(
    (name) => JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig?.name ?? [],
  );
  const output = mkdtempSync(join(tmpdir(), 'codegen-'));
  try {
    runInApp('scripts/generate-codegen-artifacts.js', '--path=.', '--targetPlatform=all', `--outputPath=${output}`);
    for (const platform of ['build/generated/ios', 'android']) {
      const files = readdirSync(join(output, platform), { recursive: true }).join();
      expect(specifications.filter((name) => !files.includes(name))).toEqual([]);
    }
  } finally {
    rmSync(output, { recursive: true });
  }
});

const relativePaths = /["'](\.\.\/[^"']+)["']/g;

test.each([
  ['app/android/settings.gradle', relativePaths, null],
  ['app/android/app/build.gradle', relativePaths, null],
  ['app/ios/Podfile', relativePaths, null],
  ['app/ios/Podfile', /require\.resolve\("(.+?)"/g, 'node_modules'],
  [xcodeProject, /= "?(IolManagement\/[^";]+)/g, 'app/ios'],
  [xcodeProject, /\$SRCROOT\/([\w./-]+)/g, 'app/ios'],
  [xcodeProject, /\$REACT_NATIVE_PATH\/([\w./-]+)/g, 'node_modules/react-native'],
  [`${ios}/Images.xcassets/AppIcon.appiconset/Contents.json`, /"filename": "(.+?)"/g, null],
  [`${ios}/Images.xcassets/LaunchIcon.imageset/Contents.json`, /"filename": "(.+?)"/g, null],
])('the paths in %s that match %s exist', (file, pattern, base) => {
  const paths = found(file, pattern).map((path) => join(base ?? dirname(file), path));

  expect(paths).not.toEqual([]);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test('every Android resource that is used is defined', () => {
  const files = readdirSync(android, { recursive: true }).map((file) => join(android, file));
  const inXml = (pattern) => files.filter((file) => file.endsWith('.xml')).flatMap((file) => found(file, pattern));
  const defined = [...inXml(/ name="(\w+)"/g), ...files.map((file) => /(\w+)\.\w+$/.exec(file)?.[1])];
  // Those that start with abc_ are AppCompat's.
  const used = inXml(/[">]@\w+\/(?!abc_)(\w+)/g);

  expect(defined).toEqual(expect.arrayContaining(['ic_launcher_foreground', ...used]));
});

test("Android opens a link to any of the app's sections", () => {
  const sections = readdirSync('app/src/features').flatMap((feature) =>
    found(`app/src/features/${feature}/index.ts`, /path: '([^/']+)/g),
  );

  expect(new Set(found(`${android}/AndroidManifest.xml`, /pathPrefix="\/(.+?)"/g))).toEqual(new Set(sections));
});

test('both projects start the component that JavaScript registers', () => {
  const name = JSON.stringify(JSON.parse(read('app/app.json')).name);

  expect(read(`${android}/java/com/iolmanagement/app/MainActivity.kt`)).toContain(name);
  expect(read(`${ios}/SceneDelegate.swift`)).toContain(name);
});

test.each([
  ['es', 'values', 'es'],
  ['pt', 'values-pt', 'pt-PT'],
])('the name and every permission text exist in %s', (language, androidFolder, iosFolder) => {
  const texts = `${ios}/${iosFolder}.lproj/InfoPlist.strings`;
  const permissions = /(\w+UsageDescription)/g;

  expect(read(`${android}/res/${androidFolder}/strings.xml`)).toContain(words[language].appName);
  expect(read(texts)).toContain(words[language].appName);
  expect(found(texts, permissions)).toEqual(found(`${ios}/Info.plist`, permissions));
});
