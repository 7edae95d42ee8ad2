// Builds both release bundles as Gradle and Xcode do, with neither installed.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const folderOf = (name) => dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const binaries = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = join(folderOf('hermes-compiler'), 'hermesc', binaries[process.platform], 'hermesc');
const cli = join(folderOf('react-native'), 'cli.js');
const run = (program, ...args) => execFileSync(program, args, { stdio: 'inherit' });

mkdirSync('dist/phone', { recursive: true });
for (const platform of ['android', 'ios']) {
  const output = `dist/phone/${platform}`;
  const release = ['--entry-file=index.js', '--dev=false', '--minify=false', `--platform=${platform}`];
  run(process.execPath, cli, 'bundle', ...release, `--bundle-output=${output}.js`, `--sourcemap-output=${output}.map`);
  run(hermesc, '-emit-binary', '-O', '-w', '-out', `${output}.hbc`, `${output}.js`);
  console.log(`Compiled app/${output}.hbc`);
}
