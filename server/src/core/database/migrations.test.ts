import type { DataSource } from 'typeorm';
import { useDeployment } from '../../../../test/operations/support/deployment';
import { entities } from '../../entities';
import { createLogger } from '../logger';
import { openDatabase } from './database';

const deployment = useDeployment();
let db: DataSource;
beforeEach(async () => {
  db = await openDatabase(
    deployment.settings.DATABASE_URL,
    entities,
    createLogger('error'),
  );
});
afterEach(() => db.destroy());

const listDatabaseColumns = () =>
  db.query(
    `SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable) AS definition,
       column_default IS NULL AND is_identity = 'NO' AND is_nullable = 'NO' AS "isRequired",
       table_name AS "tableName"
     FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name <> 'migrations' ORDER BY 1`,
  );

const listEntityDefinitions = () =>
  db.entityMetadatas.flatMap(({ tableName, columns }) =>
    columns.map(
      column =>
        `${tableName} ${column.databaseName} ${db.driver.normalizeType(column)} ${column.isNullable ? 'YES' : 'NO'}`,
    ),
  );

test('every entity column exists with the same type and nullability', async () => {
  const definitions = (await listDatabaseColumns()).map(
    column => column.definition,
  );
  expect(listEntityDefinitions().length).toBeGreaterThan(100);
  expect(definitions).toEqual(expect.arrayContaining(listEntityDefinitions()));
});

test('every entity maps all required columns of its table', async () => {
  const entityTables = db.entityMetadatas.map(entity => entity.tableName);
  const requiredDefinitions = (await listDatabaseColumns())
    .filter(
      column => column.isRequired && entityTables.includes(column.tableName),
    )
    .map(column => column.definition);
  expect(listEntityDefinitions()).toEqual(
    expect.arrayContaining(requiredDefinitions),
  );
});

test('every migration can be reverted and applied again', async () => {
  const columnsBefore = await listDatabaseColumns();
  for (let count = 0; count < db.migrations.length; count++)
    await db.undoLastMigration();
  expect(await listDatabaseColumns()).toEqual([]);
  await db.runMigrations();
  expect(await listDatabaseColumns()).toEqual(columnsBefore);
});
