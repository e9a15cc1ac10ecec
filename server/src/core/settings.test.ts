import { readSettings, serverSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://landau:secret@localhost/landau',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Landau <dispatch@example.com>',
};
const parseSettings = overrides =>
  readSettings(serverSettings, { ...REQUIRED_SETTINGS, ...overrides });

test.each([undefined, '', ' '])(
  'an optional setting of %j takes its default',
  blank => {
    const defaults = {
      HOST: '127.0.0.1',
      PORT: 4000,
      TRUST_PROXY: null,
      OSRM_URL: null,
      AEROAPI_KEY: null,
    };
    expect(
      parseSettings(
        Object.fromEntries(Object.keys(defaults).map(name => [name, blank])),
      ),
    ).toMatchObject(defaults);
  },
);

test.each([
  [
    'DATABASE_URL',
    'postgresql:///landau?host=/run/postgresql',
    'postgresql:///landau?host=/run/postgresql',
  ],
  [
    'DATABASE_URL',
    'postgres://landau@/landau?host=/run/postgresql',
    'postgres://landau@/landau?host=/run/postgresql',
  ],
  ['PORT', ' 8080 ', 8080],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ['OSRM_URL', 'http://osrm:5000/', 'http://osrm:5000'],
])('%s=%s is accepted', (name, value, expected) => {
  expect(parseSettings({ [name]: value })[name]).toBe(expected);
});

test.each([
  ['DATABASE_URL', 'mysql://landau:hunter2@localhost/landau'],
  ['TOKEN_SECRET', 'hunter2'],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', 'Harbor'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', 'nginx'],
  ['OSRM_URL', 'osrm:5000'],
])(
  '%s=%s fails with an error that has its name and not its value',
  (name, value) => {
    const parseInvalidValue = () => parseSettings({ [name]: value });
    expect(parseInvalidValue).toThrow(new RegExp(`^${name}: `));
    expect(parseInvalidValue).not.toThrow(value);
  },
);

test('PAYMENT_URL requires PAYMENT_KEY', () => {
  expect(() =>
    parseSettings({ PAYMENT_URL: 'https://pay.example.com' }),
  ).toThrow('PAYMENT_KEY: Set it along with PAYMENT_URL');
});
