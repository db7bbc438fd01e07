// Runs the steps of a phone build that need neither SDK nor .env.

import assert from 'node:assert';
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
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
const APP_DIRECTORY = path.resolve(__dirname, '..');
const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/mobile-check');
const SHIPPED_SOURCE_PATTERN =
  /(^|\/)node_modules\/|^packages\/(mobile|shared)\/(src\/(?!.*__tests__)|index\.js$|(app|package)\.json$)/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' ? 'linux64-bin/hermesc' : undefined,
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function findPackageFile(packageName: string, filePath = ''): string {
  const directory = [APP_DIRECTORY, ROOT_DIRECTORY]
    .map(parent => path.join(parent, 'node_modules', packageName))
    .find(existsSync);
  assert(directory, `${packageName} is not installed.`);
  return path.join(directory, filePath);
}

function runReactNativeScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [findPackageFile('react-native', scriptPath), ...args],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
    }
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkAutolinking(): void {
  const config = JSON.parse(
    runReactNativeScript('cli.js', ['config'])
  ) as AutolinkingConfig;
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(findPackageFile(name)).some(fileName =>
        fileName.endsWith('.podspec')
      )
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}.`
      );
    }
  }
  console.log(
    `autolinking: ${nativeLibraries.length} libraries on both platforms`
  );
}

function checkCodegen(): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${APP_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const headerCount = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(fileName => fileName.endsWith('.h')).length;
  assert(headerCount > 0, 'Codegen generated no header.');
  console.log(`codegen: ${headerCount} headers`);
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  // Metro's virtual modules have no absolute path.
  const sourcePaths = sources
    .filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/')
    );
  assert(
    sourcePaths.includes('packages/mobile/index.js'),
    `${sourceMapPath} does not list index.js.`
  );
  const unexpectedPaths = sourcePaths.filter(
    source => !SHIPPED_SOURCE_PATTERN.test(source)
  );
  assert(
    unexpectedPaths.length === 0,
    `The bundle must not contain ${unexpectedPaths.join(', ')}.`
  );
}

function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  checkBundleSources(`${bundlePath}.map`);
  console.log(`${platform} bundle: ${formatFileSize(bundlePath)}`);
  return bundlePath;
}

function compileBytecode(platform: Platform, bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    console.warn(
      `${platform} bytecode: skipped, no hermesc for ${process.platform}-${process.arch}`
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(findPackageFile('hermes-compiler', `hermesc/${hermescPath}`), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${platform} bytecode: ${formatFileSize(bytecodePath)}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS)
  compileBytecode(platform, buildBundle(platform));
