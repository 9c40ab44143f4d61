import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { rootDirectory } from '../processes/childProcess';
import { runScript } from '../processes/runScript';
import { reactNativeCliPath } from '../processes/servers';
import { findForbiddenSources } from './bundleSources';

const platforms = ['android', 'ios'] as const;
const outputDirectory = path.join(rootDirectory, '.cache/phone-build');
const apiBaseUrl = 'https://api.pehchaan.test';

type Platform = (typeof platforms)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: rootDirectory,
    env: { ...process.env, API_BASE_URL: apiBaseUrl },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

function runReactNative(...cliArguments: string[]): string {
  return runCommand(process.execPath, [reactNativeCliPath, ...cliArguments]);
}

function formatSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

/** Builds the production bundle and returns its path and its source files. */
function buildBundle(platform: Platform): {
  bundlePath: string;
  sources: string[];
} {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  if (!readFileSync(bundlePath, 'utf8').includes(apiBaseUrl)) {
    throw new Error(`The ${platform} bundle lacks API_BASE_URL`);
  }

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = findForbiddenSources(sources, rootDirectory);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: bundled ${sources.length} modules, none from dev/, test/ or server/`,
  );
  return { bundlePath, sources };
}

function compileBytecode(platform: Platform, bundlePath: string): void {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = path.join(
    rootDirectory,
    'node_modules/hermes-compiler/hermesc',
    binaryDirectory,
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: Hermes compiled ${formatSize(bytecodePath)} of bytecode`,
  );
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(rootDirectory, 'node_modules', packageName);
  return (
    existsSync(directory) &&
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

/** Every bundled package with native code must be linked, which it is only as a direct dependency. */
function checkAutolinking(platform: Platform, sources: string[]): void {
  const { dependencies } = JSON.parse(
    runReactNative('config'),
  ) as AutolinkingConfig;
  const packageNames = new Set(
    sources.flatMap(
      source => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
    ),
  );
  const nativeNames = [...packageNames].filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinkedNames = nativeNames.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Autolinking for ${platform} lacks ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(
    `${platform}: autolinking covers all ${nativeNames.length} bundled native libraries`,
  );
}

runScript(async () => {
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  for (const platform of platforms) {
    const { bundlePath, sources } = buildBundle(platform);
    compileBytecode(platform, bundlePath);
    checkAutolinking(platform, sources);
  }
  runReactNative(
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}/codegen`,
  );
  console.log('Codegen generated the native interfaces of both platforms');
});
