import { company, type Company } from '@landau/contract';
import type { CompanyInput } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import type { DataSource, EntityManager } from 'typeorm';
import { wouldChange } from '../../core/equality';
import { hashSecret, newSecret } from '../../core/secrets';
import { CompanyEntity } from './company.entity';
import { advanceCompanyFeed } from './feeds';

const DEFAULT_COUNTRY = 'US';

export interface CompanyKey {
  companyId: string;
  apiKey: string;
}

const newApiKey = (): string => `landau_${newSecret()}`;

export async function createCompany(
  db: DataSource,
  details: { name: string; currency: string },
): Promise<CompanyKey> {
  const key = { companyId: randomUUID(), apiKey: newApiKey() };
  await db.manager.insert(CompanyEntity, {
    ...details,
    id: key.companyId,
    country: DEFAULT_COUNTRY,
    apiKeyHash: hashSecret(key.apiKey),
  });
  return key;
}

export async function rotateApiKey(
  db: DataSource,
  companyId: string,
): Promise<CompanyKey> {
  const apiKey = newApiKey();
  const { affected } = await db.manager.update(CompanyEntity, companyId, {
    apiKeyHash: hashSecret(apiKey),
  });
  if (!affected) throw new Error(`No company has the id ${companyId}`);
  return { companyId, apiKey };
}

export async function readCompany(
  manager: EntityManager,
  id: string,
): Promise<Company> {
  return company.parse(await manager.findOneByOrFail(CompanyEntity, { id }));
}

export const updateCompany = (
  db: DataSource,
  id: string,
  input: CompanyInput,
): Promise<Company> =>
  db.transaction(async manager => {
    const details = { ...input, country: input.country ?? DEFAULT_COUNTRY };
    if (wouldChange(await readCompany(manager, id), details)) {
      await manager.update(CompanyEntity, id, details);
      await advanceCompanyFeed(manager, id);
    }
    return readCompany(manager, id);
  });
