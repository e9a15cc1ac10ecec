import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799300000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE companies (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        "logoUrl" text,
        currency char(3) NOT NULL,
        country char(2) NOT NULL,
        "dispatchPhone" text,
        "apiKeyHash" text NOT NULL UNIQUE,
        "feedVersion" bigint NOT NULL DEFAULT 0,
        "lastEventId" bigint NOT NULL DEFAULT 0
      );

      CREATE TABLE users (
        id uuid PRIMARY KEY,
        "companyId" uuid NOT NULL REFERENCES companies,
        "fullName" text NOT NULL,
        email text NOT NULL,
        phone text NOT NULL,
        "licenceNo" text,
        "photoId" uuid,
        role text NOT NULL,
        "canViewCharges" boolean NOT NULL,
        active boolean NOT NULL,
        "notifyTripOffers" boolean NOT NULL DEFAULT true,
        "notifyFlightUpdates" boolean NOT NULL DEFAULT true,
        "notifyPickupReminders" boolean NOT NULL DEFAULT true,
        "notifyNewReservations" boolean NOT NULL DEFAULT false,
        "passwordHash" text,
        "platformDetails" jsonb NOT NULL,
        "feedVersion" bigint NOT NULL DEFAULT 0,
        "updatedAt" timestamptz NOT NULL
      );
      -- Partial, so that email is not a key column: updating a key column takes
      -- FOR UPDATE, which deadlocks with the foreign-key checks of a trip write.
      CREATE UNIQUE INDEX users_email_key ON users (email) WHERE email IS NOT NULL;
      CREATE INDEX ON users ("companyId") WHERE "notifyNewReservations";

      CREATE TABLE photos (
        "userId" uuid PRIMARY KEY REFERENCES users,
        image bytea NOT NULL
      );

      CREATE TABLE sign_ins (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX ON sign_ins ("userId");

      CREATE TABLE refresh_tokens (
        hash text PRIMARY KEY,
        "signInId" uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
        generation integer NOT NULL
      );
      CREATE INDEX ON refresh_tokens ("signInId");

      CREATE TABLE device_tokens (
        token text PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "signInId" uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
        platform text NOT NULL,
        "updatedAt" timestamptz NOT NULL
      );
      CREATE INDEX ON device_tokens ("signInId");

      CREATE TABLE mailed_codes (
        "userId" uuid NOT NULL REFERENCES users,
        hash text NOT NULL,
        "triesLeft" integer NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("userId", hash)
      );

      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE rate_limits, mailed_codes, device_tokens, refresh_tokens,
        sign_ins, photos, users, companies
    `);
  }
}
