import type { Tokens } from '@landau/contract';
import type { Keystore } from '../../../core/devices';
import { StorageFailure } from '../../../core/storage-failure';
import { carryOn, takeTurns } from '../../../core/turns';
import type { SignInRepository } from '../repositories/sign-in.repository';

export interface OwnedTokens extends Tokens {
  userId: string;
}

/** The keystore's one entry. Changes take turns, so a late one cannot undo a new sign-in. */
export class TokenVault {
  private readonly inTurn = takeTurns();

  constructor(
    private readonly keystore: Keystore,
    private readonly repository: SignInRepository,
  ) {}

  async read(): Promise<OwnedTokens | null> {
    return JSON.parse(
      (await this.keystore.read()) ?? 'null',
    ) as OwnedTokens | null;
  }

  /** Stores a new sign-in, and ends any that a sign-out with no signal left behind. */
  begin(tokens: OwnedTokens): Promise<void> {
    return this.inTurn(async () => {
      const leftover = await this.read().catch(carryOn);
      await this.keystore
        .write(JSON.stringify(tokens))
        .catch(() => Promise.reject(new StorageFailure()));
      if (leftover)
        this.repository.signOut(leftover.refreshToken).catch(carryOn);
    });
  }

  /** Says whether the entry was still the expected one, and so was replaced. */
  swap(expected: OwnedTokens, next: OwnedTokens | null): Promise<boolean> {
    return this.inTurn(async () => {
      if ((await this.read())?.refreshToken !== expected.refreshToken)
        return false;
      await (next
        ? this.keystore.write(JSON.stringify(next))
        : this.keystore.clear());
      return true;
    });
  }

  /** The entry stays until the server has heard, so that the device token goes too. */
  async revoke(tokens: OwnedTokens): Promise<void> {
    await this.repository.signOut(tokens.refreshToken);
    await this.swap(tokens, null);
  }
}
