import { id } from '@landau/contract';
import { companyInput } from '@landau/contract/platform';
import { parseArgs } from 'node:util';
import type { DataSource } from 'typeorm';
import * as z from 'zod';
import { runCommand } from './core/command';
import { openDatabase } from './core/database/database';
import { createLogger } from './core/logger';
import { databaseSettings, readSettings } from './core/settings';
import { entities } from './entities';
import {
  createCompany,
  rotateApiKey,
  type CompanyKey,
} from './modules/accounts/company.service';

const USAGE =
  'Use "create-company --name NAME --currency USD" or "rotate-key --company ID"';
const CURRENCY_ADVICE = 'Must be an ISO 4217 code like USD';

const newCompany = z.object({
  name: companyInput.shape.name,
  currency: z
    .string(CURRENCY_ADVICE)
    .trim()
    .toUpperCase()
    .refine(
      code => Intl.supportedValuesOf('currency').includes(code),
      CURRENCY_ADVICE,
    ),
});

function readTask(): (db: DataSource) => Promise<CompanyKey> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      name: { type: 'string' },
      currency: { type: 'string' },
      company: { type: 'string' },
    },
  });
  switch (positionals.join(' ')) {
    case 'create-company': {
      const details = readSettings(newCompany, values);
      return db => createCompany(db, details);
    }
    case 'rotate-key': {
      const { company } = readSettings(z.object({ company: id }), values);
      return db => rotateApiKey(db, company);
    }
    default:
      throw new Error(USAGE);
  }
}

runCommand('admin', async () => {
  const task = readTask();
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const db = await openDatabase(
    DATABASE_URL,
    entities,
    createLogger('error', process.stderr),
  );
  process.stdout.write(`${JSON.stringify(await task(db))}\n`);
  await db.destroy();
});
