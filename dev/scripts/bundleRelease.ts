import { execFileSync } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';
import { runMain } from './runMain';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'server', 'node_modules/react-native-web'];
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function findDevelopmentSources(sourceMapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  const prefixes = DEVELOPMENT_DIRECTORIES.map((name) => path.join(PROJECT_ROOT, name, path.sep));
  return sources.filter((source) => prefixes.some((prefix) => source.startsWith(prefix)));
}

/** Runs the same two steps as the Gradle and Xcode release builds: Metro, then hermesc. */
async function bundlePlatform(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const developmentSources = await findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  }
  const { size } = await stat(bytecodePath);
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

runMain(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  // Sequential, because both builds write to NativeWind's cache directory.
  for (const platform of ['android', 'ios']) await bundlePlatform(platform);
});
