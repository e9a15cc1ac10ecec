const { execFileSync } = require('node:child_process');
const path = require('node:path');

const APP_DIR = path.resolve(__dirname, '..');

/** Runs a package's command-line script in app/, and gives what it printed. */
function runTool(script, args) {
  return execFileSync(process.execPath, [script, ...args], {
    cwd: APP_DIR,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

const packageDir = name =>
  path.dirname(require.resolve(`${name}/package.json`));

const reactNative = (...args) =>
  runTool(path.join(packageDir('react-native'), 'cli.js'), args);

const expoAutolinking = (...args) =>
  JSON.parse(
    runTool(require.resolve('expo/bin/autolinking'), [...args, '--json']),
  );

module.exports = { APP_DIR, expoAutolinking, packageDir, reactNative };
