import { platformRoutes } from '@landau/contract/platform';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../dev/api-caller';
import { useBackend } from '../support/test-backend';

const backend = useBackend();

const runEntryPoint = (name: string, args: string[], settings: object) =>
  new Promise<{ exitCode: unknown; stdout: string; stderr: string }>(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', `server/src/${name}.ts`, ...args],
      { env: { PATH: process.env.PATH, ...settings }, timeout: 50_000 },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ),
  );

const runServer = (settings: object) => runEntryPoint('main', [], settings);

const runAdmin = (...args: string[]) =>
  runEntryPoint('admin', args, { DATABASE_URL: backend.settings.DATABASE_URL });

function expectOneLineError(result: object, pattern: string) {
  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(`^${pattern}.*\n$`),
  });
}

describe('the server exits with a one-line error', () => {
  test('when required settings are missing', async () => {
    expectOneLineError(
      await runServer({}),
      'Landau: DATABASE_URL: .*TOKEN_SECRET: .*SMTP_URL: .*MAIL_FROM: ',
    );
  });

  test('when the database does not exist', async () => {
    const url = new URL(backend.settings.DATABASE_URL);
    url.pathname += '_missing';
    expectOneLineError(
      await runServer({ ...backend.settings, DATABASE_URL: url.href }),
      'Landau: DATABASE_URL: Cannot open the database .*_missing',
    );
  });

  test('when PORT is in use', async () => {
    expectOneLineError(
      await runServer({ ...backend.settings, PORT: new URL(backend.url).port }),
      'Landau: .*address already in use',
    );
  });
});

describe('admin', () => {
  async function createCompany() {
    const { stdout } = await runAdmin(
      'create-company',
      '--name',
      'Kyoto Hire',
      '--currency',
      'jpy',
    );
    return JSON.parse(stdout);
  }

  const putCompany = (apiKey: string) =>
    apiCaller(backend.url, apiKey)(platformRoutes.putCompany, {
      body: { name: 'Kyoto Hire' },
    });

  test('create-company prints a working API key', async () => {
    const { companyId, apiKey } = await createCompany();
    expect(await putCompany(apiKey)).toMatchObject({
      id: companyId,
      currency: 'JPY',
    });
  });

  test('create-company does not store the API key in plain text', async () => {
    const { apiKey } = await createCompany();
    const rows = await backend.db.query('SELECT * FROM companies');
    expect(JSON.stringify(rows)).not.toContain(apiKey);
  });

  test('rotate-key replaces the API key immediately', async () => {
    const { companyId, apiKey } = await createCompany();
    await putCompany(apiKey);
    const { stdout } = await runAdmin('rotate-key', '--company', companyId);
    expect(await putCompany(JSON.parse(stdout).apiKey)).toMatchObject({
      id: companyId,
    });
    await expect(putCompany(apiKey)).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['no command', [], 'Use "create-company'],
    [
      'an unknown currency',
      ['create-company', '--name', 'Kyoto Hire', '--currency', 'YEN'],
      'currency: Must be an ISO 4217 code',
    ],
    [
      'an option without a value',
      ['create-company', '--name', '--currency', 'JPY'],
      '.*--name',
    ],
    [
      'an unknown company id',
      ['rotate-key', '--company', randomUUID()],
      'No company has the id',
    ],
  ])('exits with a one-line error for %s', async (_, args, pattern) => {
    expectOneLineError(await runAdmin(...args), `admin: ${pattern}`);
  });
});
