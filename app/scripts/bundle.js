// Makes the release JavaScript of both platforms as Gradle and Xcode do, with no SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { findBundleFaults } = require('./bundle-faults');
const { APP_DIR, packageDir, reactNative } = require('./run-tool');

const HERMES_BY_SYSTEM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES = path.join(
  packageDir('hermes-compiler'),
  'hermesc',
  HERMES_BY_SYSTEM[process.platform],
);

function bundle(platform) {
  const outDir = path.join(APP_DIR, 'dist', platform);
  const script = path.join(outDir, 'index.bundle');
  const bytecode = path.join(outDir, 'index.hbc');
  fs.rmSync(outDir, { recursive: true, force: true });
  fs.mkdirSync(outDir, { recursive: true });

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${outDir}`,
  );

  const { sources } = JSON.parse(fs.readFileSync(`${script}.map`, 'utf8'));
  const faults = findBundleFaults(sources, path.dirname(APP_DIR));
  if (faults.length > 0) {
    faults.forEach(fault => console.error(`The ${platform} bundle ${fault}`));
    process.exit(1);
  }

  execFileSync(HERMES, ['-emit-binary', '-O', '-w', '-out', bytecode, script], {
    stdio: 'inherit',
  });
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(APP_DIR, bytecode)}: ${sources.length} modules, ${megabytes} MB`,
  );
}

bundle('android');
bundle('ios');
