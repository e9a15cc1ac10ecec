import {
  CODE_DIGITS,
  SAME_PASSWORD,
  type PasswordChange,
  type ResetConfirmation,
} from '@landau/contract';
import { hash, verify } from '@node-rs/argon2';
import { createHmac, randomInt } from 'node:crypto';
import {
  LessThan,
  MoreThan,
  Not,
  type DataSource,
  type EntityManager,
} from 'typeorm';
import { invalidField } from '../../core/http/api-error';
import type { Mailer } from '../../core/mail';
import { RateLimit } from '../../core/rate-limit';
import { fromNow, HOUR_MS } from '../../core/time';
import {
  CODE_LIFETIME_MS,
  codeMailJob,
  writeCodeMail,
  type CodeRequest,
} from './code-mail';
import { readCompany } from './company.service';
import { advanceUserFeeds } from './feeds';
import type { Caller } from './gate';
import type { PasswordCheck } from './password-check';
import { MailedCodeEntity, SignInEntity } from './sign-in.entity';
import { UserEntity } from './user.entity';
import { lockUser } from './user.service';

const TRIES_PER_CODE = 5;

/** The two ways to a new password: with the current one, or with a mailed code. */
export class PasswordService {
  private readonly mailsPerAddress: RateLimit;
  private readonly triesPerSource: RateLimit;

  constructor(
    private readonly db: DataSource,
    private readonly passwords: PasswordCheck,
    private readonly mailer: Mailer,
    private readonly secret: string,
  ) {
    this.mailsPerAddress = new RateLimit(db, 'reset-address', 5, HOUR_MS);
    this.triesPerSource = new RateLimit(db, 'reset-source', 200, HOUR_MS);
  }

  async change(
    caller: Caller,
    { currentPassword, newPassword }: PasswordChange,
  ): Promise<void> {
    await this.passwords.confirm(caller.id, currentPassword);
    await this.db.transaction(manager =>
      this.replacePassword(manager, caller.id, newPassword, caller.signInId),
    );
  }

  /** Does the same work for any address. Only the job learns whether it has an account. */
  async requestReset(email: string, source: string): Promise<void> {
    await this.triesPerSource.spend(source);
    await this.mailsPerAddress.spend(email);
    await codeMailJob.add(this.db.manager, { email, purpose: 'reset' });
  }

  async mailCode({ email, purpose }: CodeRequest): Promise<void> {
    const { manager } = this.db;
    const user = await manager.findOneBy(UserEntity, { email });
    if (!user) return;
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      '0',
    );
    await manager.insert(MailedCodeEntity, {
      userId: user.id,
      hash: this.hashCode(email, code),
      triesLeft: TRIES_PER_CODE,
      expiresAt: fromNow(CODE_LIFETIME_MS[purpose]),
    });
    const company = await readCompany(manager, user.companyId);
    await this.mailer.send(writeCodeMail(purpose, user, company.name, code));
  }

  async confirmReset(
    { email, code, newPassword }: ResetConfirmation,
    source: string,
  ): Promise<void> {
    await this.triesPerSource.spend(source);
    const redeemed = await this.db.transaction(async manager => {
      const user = await lockUser(manager, { email });
      if (!user || !(await this.tryCode(manager, user, code))) return false;
      if (user.passwordHash && (await verify(user.passwordHash, newPassword))) {
        throw invalidField('newPassword', SAME_PASSWORD);
      }
      await this.replacePassword(manager, user.id, newPassword);
      return true;
    });
    // Thrown outside the transaction, so that the spent try is committed.
    if (!redeemed)
      throw invalidField('code', 'That code is wrong or has expired');
    await this.triesPerSource.refund(source);
    await this.passwords.forgive(email, source);
  }

  async prune(): Promise<void> {
    await this.db.manager.delete(MailedCodeEntity, {
      expiresAt: LessThan(new Date()),
    });
  }

  private async tryCode(
    manager: EntityManager,
    user: UserEntity,
    code: string,
  ): Promise<boolean> {
    const live = {
      userId: user.id,
      triesLeft: MoreThan(0),
      expiresAt: MoreThan(new Date()),
    };
    const matches = await manager.existsBy(MailedCodeEntity, {
      ...live,
      hash: this.hashCode(user.email, code),
    });
    if (!matches)
      await manager.decrement(MailedCodeEntity, live, 'triesLeft', 1);
    return matches;
  }

  private async replacePassword(
    manager: EntityManager,
    userId: string,
    password: string,
    keptSignInId?: string,
  ): Promise<void> {
    await manager.update(UserEntity, userId, {
      passwordHash: await hash(password),
    });
    await manager.delete(MailedCodeEntity, { userId });
    await manager.delete(SignInEntity, {
      userId,
      ...(keptSignInId && { id: Not(keptSignInId) }),
    });
    // Wakes the other devices, which then learn that they are signed out.
    await advanceUserFeeds(manager, [userId]);
  }

  /** Keyed, as eight digits are soon guessed from a bare hash. A change of address voids it. */
  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.secret)
      .update(`${email} ${code}`)
      .digest('hex');
  }
}
