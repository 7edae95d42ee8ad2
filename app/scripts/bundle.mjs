// Builds and checks both release bundles as Gradle and Xcode would, with neither installed.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative, sep } from 'node:path';
import { bundleFaults } from './bundle-faults.mjs';

const folderOf = (name) => dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const binaries = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = join(folderOf('hermes-compiler'), 'hermesc', binaries[process.platform], 'hermesc');
const cli = join(folderOf('react-native'), 'cli.js');
const run = (program, ...args) => execFileSync(program, args, { stdio: 'inherit' });

function sourcesOf(mapFile) {
  const { sections } = JSON.parse(readFileSync(mapFile, 'utf8'));
  return sections.flatMap(({ map }) =>
    map.sources.map((file, index) => ({
      path: relative('..', file).replaceAll(sep, '/'),
      code: map.sourcesContent[index],
    })),
  );
}

mkdirSync('dist/phone', { recursive: true });
for (const platform of ['android', 'ios']) {
  const output = `dist/phone/${platform}`;
  const release = ['--entry-file=index.js', '--dev=false', '--minify=false', `--platform=${platform}`];
  const outputs = [`--bundle-output=${output}.js`, `--sourcemap-output=${output}.map`, `--assets-dest=${output}`];
  run(process.execPath, cli, 'bundle', ...release, ...outputs);

  const faults = bundleFaults(sourcesOf(`${output}.map`));
  if (faults.length > 0) {
    console.error(faults.join('\n'));
    process.exit(1);
  }

  run(hermesc, '-emit-binary', '-O', '-w', '-out', `${output}.hbc`, `${output}.js`);
  console.log(`Compiled app/${output}.hbc`);
}
