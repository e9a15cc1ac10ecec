import { test as base, expect } from '@playwright/test';
import { DataSource } from 'typeorm';
import { createFleet, type Driver, type Fleet } from '../../support/fleet';
import { PhonePage } from './phone-page';

const workbench = () => JSON.parse(process.env.LANDAU_WORKBENCH!);

// Chromium reports every refused or failed request itself, and journeys cause those on purpose.
const NETWORK_REPORT = /^Failed to load resource/;

export const test = base.extend<
  { fleet: Fleet; driver: Driver; phone: PhonePage },
  { db: DataSource }
>({
  baseURL: ({}, use) => use(workbench().pagesUrl),
  db: [
    async ({}, use) => {
      const extra = { connectionString: workbench().databaseUrl };
      const db = await new DataSource({ type: 'postgres', extra }).initialize();
      await use(db);
      await db.destroy();
    },
    { scope: 'worker' },
  ],
  fleet: async ({ db }, use) =>
    use(await createFleet({ db, url: workbench().url })),
  driver: async ({ fleet }, use) => use(await fleet.addDriver()),
  /** Every journey also checks that the browser's console stays clean. */
  phone: async ({ page }, use) => {
    const complaints: string[] = [];
    page.on('pageerror', error => complaints.push(error.message));
    page.on('console', message => {
      const isComplaint =
        ['error', 'warning'].includes(message.type()) &&
        !NETWORK_REPORT.test(message.text());
      if (isComplaint) complaints.push(message.text());
    });
    await use(new PhonePage(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
