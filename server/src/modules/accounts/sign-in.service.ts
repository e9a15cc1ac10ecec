import type {
  Credentials,
  DeviceToken,
  SignedIn,
  Tokens,
} from '@landau/contract';
import { randomUUID } from 'node:crypto';
import {
  LessThan,
  LessThanOrEqual,
  MoreThan,
  Not,
  type DataSource,
  type EntityManager,
} from 'typeorm';
import { FOR_CHANGE } from '../../core/database/locks';
import { ApiError } from '../../core/http/api-error';
import { hashSecret, newSecret } from '../../core/secrets';
import { DAY_MS, fromNow } from '../../core/time';
import type { AccessTokens } from './access-tokens';
import { readCompany } from './company.service';
import { accountDisabled, notSignedIn, type Caller } from './gate';
import type { PasswordCheck } from './password-check';
import {
  DeviceTokenEntity,
  RefreshTokenEntity,
  SignInEntity,
} from './sign-in.entity';
import { UserEntity } from './user.entity';
import { lockUser, presentUser } from './user.service';

const IDLE_LIFETIME_MS = 90 * DAY_MS;

const wrongCredentials = (): ApiError =>
  new ApiError('wrong_credentials', 'Wrong email or password');

export class SignInService {
  constructor(
    private readonly db: DataSource,
    private readonly accessTokens: AccessTokens,
    private readonly passwords: PasswordCheck,
  ) {}

  async signIn(
    { email, password }: Credentials,
    source: string,
  ): Promise<SignedIn> {
    const checked = await this.passwords.attempt(email, password, source);
    if (!checked) throw wrongCredentials();
    return this.db.transaction(async manager => {
      // A reset that lands during the check must not leave this device signed in.
      const user = await lockUser(manager, { id: checked.id });
      if (user?.passwordHash !== checked.passwordHash) throw wrongCredentials();
      if (!user.active) throw accountDisabled();
      const signIn = {
        id: randomUUID(),
        userId: user.id,
        expiresAt: fromNow(IDLE_LIFETIME_MS),
      };
      await manager.insert(SignInEntity, signIn);
      return {
        ...(await this.issueTokens(manager, signIn, 0)),
        user: presentUser(user),
        company: await readCompany(manager, user.companyId),
      };
    });
  }

  /** The token shown stays good, in case this reply is lost. Its forebears and siblings end. */
  refresh(refreshToken: string): Promise<Tokens> {
    const hash = hashSecret(refreshToken);
    return this.db.transaction(async manager => {
      const shown = await manager.findOneBy(RefreshTokenEntity, { hash });
      if (!shown) throw notSignedIn();
      const { signInId, generation } = shown;
      const signIn = await manager.findOne(SignInEntity, {
        where: { id: signInId, expiresAt: MoreThan(new Date()) },
        lock: FOR_CHANGE,
      });
      if (!signIn) throw notSignedIn();
      if (
        !(await manager.existsBy(UserEntity, {
          id: signIn.userId,
          active: true,
        }))
      ) {
        throw accountDisabled();
      }
      await manager.delete(RefreshTokenEntity, {
        signInId,
        generation: LessThanOrEqual(generation),
        hash: Not(hash),
      });
      await manager.update(SignInEntity, signInId, {
        expiresAt: fromNow(IDLE_LIFETIME_MS),
      });
      return this.issueTokens(manager, signIn, generation + 1);
    });
  }

  async signOut(refreshToken: string): Promise<void> {
    const { manager } = this.db;
    const shown = await manager.findOneBy(RefreshTokenEntity, {
      hash: hashSecret(refreshToken),
    });
    if (shown) await manager.delete(SignInEntity, shown.signInId);
  }

  /** A token belongs to whoever registered it last. */
  saveDeviceToken(
    { id: userId, signInId }: Caller,
    device: DeviceToken,
  ): Promise<void> {
    return this.db.transaction(async manager => {
      // Checked again under lock, or the token could outlive a deactivation or sign-out.
      const user = await lockUser(manager, { id: userId });
      if (!user?.active) throw accountDisabled();
      const signIn = await manager.findOne(SignInEntity, {
        where: { id: signInId },
        lock: FOR_CHANGE,
      });
      if (!signIn) throw notSignedIn();
      await manager.delete(DeviceTokenEntity, { signInId });
      await manager.upsert(
        DeviceTokenEntity,
        { ...device, userId, signInId, updatedAt: new Date() },
        ['token'],
      );
    });
  }

  async prune(): Promise<void> {
    await this.db.manager.delete(SignInEntity, {
      expiresAt: LessThan(new Date()),
    });
  }

  private async issueTokens(
    manager: EntityManager,
    signIn: SignInEntity,
    generation: number,
  ): Promise<Tokens> {
    const refreshToken = newSecret();
    await manager.insert(RefreshTokenEntity, {
      hash: hashSecret(refreshToken),
      signInId: signIn.id,
      generation,
    });
    return {
      accessToken: await this.accessTokens.issue(signIn.userId, signIn.id),
      refreshToken,
    };
  }
}
