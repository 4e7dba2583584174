// Builds the release bundle of each platform in the arguments (default: both) and compiles it to Hermes bytecode.
// Each bundle is then launched on Node, with stubs for the native modules.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

interface SourceMap {
  readonly sources?: readonly string[];
  readonly sections?: readonly { readonly map: SourceMap }[];
}

const APP_DIRECTORY = path.join(import.meta.dirname, '..');
const { resolve: resolveModule } = createRequire(import.meta.url);
const HERMES_BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES_COMPILER_PATH = path.join(
  resolveModule('hermes-compiler/package.json', { paths: [resolveModule('react-native/package.json')] }),
  '../hermesc',
  HERMES_BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

function runCommand(executablePath: string, commandArguments: readonly string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

function buildBundle(platform: string): void {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    resolveModule('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(APP_DIRECTORY, 'index.ts')],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);

  const sources = listSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMap);
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  if (projectSources.length === 0) throw new Error(`sourceMapPath=${sourceMapPath} lists no project source`);
  const forbiddenSources = projectSources.filter((source) =>
    /(?:apps|packages)[\\/][^\\/]+[\\/](?:dev|test)[\\/]|test-support[\\/]/.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain dev or test files, found ${forbiddenSources.join(', ')}`);
  }

  runCommand(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const sizesText = `${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} Hermes bytecode`;
  console.log(`${platform}: ${sources.length} modules, ${sizesText}`);
  runCommand(process.execPath, ['--import', 'tsx', 'test/native/launch/launch-bundle.mts', platform, bundlePath]);
}

for (const platform of process.argv.length > 2 ? process.argv.slice(2) : ['android', 'ios']) buildBundle(platform);
