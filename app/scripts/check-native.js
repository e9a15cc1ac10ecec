// Runs the steps of a native build that need no SDK: autolinking and codegen.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { dependencies, version } = require('../package.json');
const { APP_DIR, expoAutolinking, reactNative } = require('./run-tool');

const HOISTED = path.join(APP_DIR, '..', 'node_modules');

function expectThat(holds, complaint) {
  if (holds) return;
  console.error(complaint);
  process.exitCode = 1;
}

const librariesFor = platform =>
  Object.keys(dependencies).filter(name =>
    [platform, ...(platform === 'ios' ? ['apple'] : [])].some(folder =>
      fs.existsSync(path.join(HOISTED, name, folder)),
    ),
  );

function checkAutolinking(platform, expoPlatform) {
  const config = expoAutolinking('react-native-config', '-p', platform);
  const { modules } = expoAutolinking('resolve', '-p', expoPlatform);
  const libraries = librariesFor(platform);

  expectThat(config.project[platform], `No ${platform} project was found.`);
  for (const name of libraries) {
    expectThat(
      config.dependencies[name]?.platforms[platform] ||
        modules.some(({ packageName }) => packageName === name),
      `Autolinking leaves ${name} out on ${platform}.`,
    );
  }
  console.log(
    `${platform}: checked the linking of ${libraries.length} libraries`,
  );
}

function checkCodegen(platform) {
  const outDir = fs.mkdtempSync(path.join(os.tmpdir(), 'landau-codegen-'));
  try {
    reactNative('codegen', '--platform', platform, '--outputPath', outDir);
    const specs = fs
      .readdirSync(outDir, { recursive: true })
      .filter(file => /Spec\.(java|h)$/.test(file));
    expectThat(specs.length > 0, `Codegen made no spec for ${platform}.`);
    console.log(`${platform}: codegen made ${specs.length} specs`);
  } finally {
    fs.rmSync(outDir, { recursive: true });
  }
}

const read = file => fs.readFileSync(path.join(APP_DIR, file), 'utf8');

/** A version conflict makes npm nest a package, and these files would then miss it. */
function checkHoistedPaths() {
  const hoistedPath = /(?:\.\.\/node_modules\/|nodeModules, ")([^"'%]+)/g;
  for (const file of [
    'android/settings.gradle',
    'android/app/build.gradle',
    'ios/Podfile',
  ]) {
    for (const [, target] of read(file).matchAll(hoistedPath)) {
      expectThat(
        fs.existsSync(path.join(HOISTED, target)),
        `${file} names node_modules/${target}, which is not there.`,
      );
    }
  }
}

function checkIosVersion() {
  expectThat(
    read('ios/Landau.xcconfig').includes(`MARKETING_VERSION = ${version}\n`),
    `Set MARKETING_VERSION in ios/Landau.xcconfig to ${version}, as in package.json.`,
  );
}

checkAutolinking('android', 'android');
checkAutolinking('ios', 'apple');
checkCodegen('android');
checkCodegen('ios');
checkHoistedPaths();
checkIosVersion();
