import { hash, verify } from '@node-rs/argon2';
import type { DataSource } from 'typeorm';
import { invalidField } from '../../core/http/api-error';
import { RateLimit } from '../../core/rate-limit';
import { newSecret } from '../../core/secrets';
import { MINUTE_MS } from '../../core/time';
import { UserEntity } from './user.entity';

const WINDOW_MS = 15 * MINUTE_MS;

/** Checks passwords, and limits how often that may fail. */
export class PasswordCheck {
  // Checked when there is no account, so that the time taken tells nothing.
  private readonly decoyHash = hash(newSecret());
  private readonly perAccountAndSource: RateLimit;
  private readonly perAccount: RateLimit;
  private readonly perSource: RateLimit;

  constructor(private readonly db: DataSource) {
    this.perAccountAndSource = new RateLimit(db, 'password', 10, WINDOW_MS);
    this.perAccount = new RateLimit(db, 'password-account', 50, WINDOW_MS);
    this.perSource = new RateLimit(db, 'password-source', 200, WINDOW_MS);
  }

  /** The account that the password opens, or null. */
  async attempt(
    email: string,
    password: string,
    source: string,
  ): Promise<UserEntity | null> {
    // Spent first and refunded on success, so that parallel guesses count too.
    await this.perAccountAndSource.spend(`${email} ${source}`);
    await this.perSource.spend(source);
    await this.perAccount.spend(email);
    const user = await this.db.manager.findOneBy(UserEntity, { email });
    const matches = await verify(
      user?.passwordHash ?? (await this.decoyHash),
      password,
    );
    if (!matches) return null;
    await Promise.all([
      this.forgive(email, source),
      this.perSource.refund(source),
    ]);
    return user;
  }

  /** A wrong password here is a field error: the caller stays signed in. */
  async confirm(userId: string, password: string | undefined): Promise<void> {
    if (password === undefined) {
      throw invalidField('currentPassword', 'Enter your current password');
    }
    const { email } = await this.db.manager.findOneByOrFail(UserEntity, {
      id: userId,
    });
    if (!(await this.attempt(email, password, userId))) {
      throw invalidField(
        'currentPassword',
        'That is not your current password',
      );
    }
  }

  async forgive(email: string, source: string): Promise<void> {
    await this.perAccountAndSource.forget(`${email} ${source}`);
    await this.perAccount.forget(email);
  }
}
