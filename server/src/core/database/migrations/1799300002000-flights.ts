import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Flights1799300002000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE flight_answers (
        key text PRIMARY KEY,
        result json,
        "fetchedAt" timestamptz,
        "askedAt" timestamptz(3),
        failure text,
        "turnUntil" timestamptz NOT NULL
      );

      CREATE TABLE flight_watches (
        "tripId" uuid PRIMARY KEY REFERENCES trips,
        assignment integer NOT NULL,
        "legId" text,
        announced jsonb,
        "fetchedAt" timestamptz,
        glance text NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE flight_watches, flight_answers');
  }
}
