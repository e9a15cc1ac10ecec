const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { findBundleFaults } = require('./bundle-faults');

describe('a release bundle', () => {
  const faultsOf = (...files) =>
    findBundleFaults(
      files.map(file => `/home/dev/landau/${file}`),
      '/home/dev/landau',
    );

  it('may hold the app, the contract and libraries, whatever their folders are called', () => {
    expect(
      faultsOf(
        'app/index.js',
        'contract/src/index.ts',
        'node_modules/react/index.js',
        'node_modules/some-library/dev/test/index.js',
      ),
    ).toEqual([]);
  });

  it.each([
    'dev/logins.ts',
    'test/support/server.ts',
    'server/src/main.ts',
    'app/src/queue.test.ts',
  ])('may not hold %s', file => {
    expect(faultsOf('app/index.js', file)).toEqual([
      `holds ${file}, which must not ship.`,
    ]);
  });

  it('may not hold two Reacts', () => {
    expect(
      faultsOf(
        'node_modules/react/index.js',
        'app/node_modules/react/index.js',
      ),
    ).toEqual([expect.stringContaining('more than one React')]);
  });
});

describe("Xcode's check of the settings", () => {
  function build({ configuration = 'Release', settings, licence = 'key' }) {
    const appDir = fs.mkdtempSync(path.join(os.tmpdir(), 'landau app '));
    fs.mkdirSync(path.join(appDir, 'ios'));
    if (settings) fs.writeFileSync(path.join(appDir, '.env.release'), settings);
    const { status, stderr } = spawnSync(
      path.join(__dirname, '../ios/scripts/check-release-settings.sh'),
      {
        encoding: 'utf8',
        env: {
          PATH: process.env.PATH,
          SRCROOT: path.join(appDir, 'ios'),
          CONFIGURATION: configuration,
          LANDAU_GEOLOCATION_LICENCE: licence,
        },
      },
    );
    fs.rmSync(appDir, { recursive: true });
    return status === 0 ? 'builds' : stderr;
  }

  it('asks nothing of a debug build', () => {
    expect(build({ configuration: 'Debug', licence: '' })).toBe('builds');
  });

  it.each([
    'SERVER_URL=https://landau.example.com',
    '# Production\nSERVER_URL = "https://landau.example.com/api/"\r\n',
  ])('passes a release with %j', settings => {
    expect(build({ settings })).toBe('builds');
  });

  it.each([
    undefined,
    'SERVER_URL=',
    'SERVER_URL="https://"',
    'SERVER_URL=http://landau.example.com',
    '# SERVER_URL=https://landau.example.com',
    'SERVER_URL=https://landau.example.com\nSERVER_URL=http://127.0.0.1:4000',
  ])('stops a release with %j', settings => {
    expect(build({ settings })).toContain('needs SERVER_URL=https://');
  });

  it('stops a release with no geolocation licence', () => {
    expect(
      build({ settings: 'SERVER_URL=https://landau.example.com', licence: '' }),
    ).toContain('needs LANDAU_GEOLOCATION_LICENCE');
  });
});
