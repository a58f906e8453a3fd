const assert = require('node:assert/strict');
const childProcess = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const execFile = promisify(childProcess.execFile);

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const API_URL = 'https://api.wonderpip.test';
const DEVELOPMENT_MODULE_PATTERN =
  /^(benchmarks|dev|e2e|scripts|server|test)\/|^src\/.*(\/testDoubles\/|\.test\.js$)/;
const HERMES_COMPILER_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackagePath(relativePath) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', relativePath);
}

function runReactNativeCli(cliArguments, environment) {
  return execFile(
    process.execPath,
    [getPackagePath('react-native/cli.js'), ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...environment },
    },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = getPackagePath(
    `hermes-compiler/hermesc/${HERMES_COMPILER_BY_HOST[process.platform]}`,
  );
  return execFile(compilerPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

/**
 * Bundles and compiles `entryFile` with the options of the native release builds.
 * Resolves with `{ code, modulePaths, bytecodeByteCount }`; `modulePaths` are relative to the project.
 */
async function buildReleaseBundle({
  platform,
  entryFile = 'index.js',
  apiUrl = API_URL,
}) {
  const outputDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'wonderpip-bundle-'),
  );
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = path.join(outputDirectory, 'bundle.map');
  const bytecodePath = path.join(outputDirectory, 'bundle.hbc');
  try {
    await runReactNativeCli(
      [
        'bundle',
        `--platform=${platform}`,
        `--entry-file=${entryFile}`,
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
      ],
      { WONDERPIP_API_URL: apiUrl },
    );
    await compileBytecode(bundlePath, bytecodePath);
    const { sources } = JSON.parse(await fs.readFile(sourceMapPath, 'utf8'));
    return {
      code: await fs.readFile(bundlePath, 'utf8'),
      modulePaths: sources.map(sourcePath =>
        path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'),
      ),
      bytecodeByteCount: (await fs.stat(bytecodePath)).size,
    };
  } finally {
    await fs.rm(outputDirectory, { recursive: true });
  }
}

async function checkAutolinking() {
  const { stdout } = await runReactNativeCli(['config']);
  const libraries = Object.values(JSON.parse(stdout).dependencies);
  for (const platform of PLATFORMS) {
    const unlinkedNames = libraries
      .filter(library => !library.platforms[platform])
      .map(library => library.name);
    assert.deepEqual(
      unlinkedNames,
      [],
      `Libraries are not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`${libraries.length} libraries are autolinked on both platforms`);
}

async function checkApiUrlIsRequired() {
  for (const apiUrl of ['', 'http://api.wonderpip.test']) {
    await assert.rejects(
      buildReleaseBundle({ platform: 'android', apiUrl }),
      /WONDERPIP_API_URL must be an https URL/,
    );
  }
}

async function checkReleaseBundle(platform) {
  const { code, modulePaths, bytecodeByteCount } = await buildReleaseBundle({
    platform,
  });
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  assert(
    modulePaths.includes('src/App.js'),
    `The ${platform} bundle lacks src/App.js`,
  );
  assert.deepEqual(
    developmentPaths,
    [],
    `The ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`,
  );
  assert(
    code.includes(API_URL),
    `The ${platform} bundle lacks WONDERPIP_API_URL ${API_URL}`,
  );
  console.log(
    `${platform}: ${modulePaths.length} modules, ${(bytecodeByteCount / 1e6).toFixed(2)} MB of bytecode`,
  );
}

async function main() {
  await checkAutolinking();
  await checkApiUrlIsRequired();
  for (const platform of PLATFORMS) {
    await checkReleaseBundle(platform);
  }
}

if (require.main === module) {
  main();
}

module.exports = { buildReleaseBundle };
