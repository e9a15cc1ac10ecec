import { NoAnswer, Refusal } from '../../../core/api/api-failure';
import type { TokenSource } from '../../../core/api/signed-in-api';
import type { Clock } from '../../../core/devices';
import { carryOn } from '../../../core/turns';
import type { SignInRepository } from '../repositories/sign-in.repository';
import type { OwnedTokens, TokenVault } from './token-vault.service';

// A keystore can read as empty for a moment, as just after a reboot.
const EMPTY_READS_TO_BELIEVE = 5;
// A launch makes many calls at once, so reads this close together count as one.
const SAME_MOMENT_MS = 10_000;

export class UserTokens implements TokenSource {
  private tokens: OwnedTokens | null = null;
  private loading: Promise<OwnedTokens> | null = null;
  private renewal: Promise<string> | null = null;
  private emptyReads = 0;
  private countedAtMs = -Infinity;

  constructor(
    private readonly userId: string,
    private readonly vault: TokenVault,
    private readonly repository: SignInRepository,
    private readonly clock: Clock,
  ) {}

  async accessToken(): Promise<string> {
    return (await this.current()).accessToken;
  }

  /** Calls that were refused together share one refresh. */
  async renew(refused: string): Promise<string> {
    const tokens = await this.current();
    if (tokens.accessToken !== refused) return tokens.accessToken;
    this.renewal ??= this.refresh(tokens).finally(() => (this.renewal = null));
    return this.renewal;
  }

  private async current(): Promise<OwnedTokens> {
    if (this.tokens) return this.tokens;
    this.loading ??= this.load().finally(() => (this.loading = null));
    return this.loading;
  }

  private async load(): Promise<OwnedTokens> {
    const stored = await this.vault
      .read()
      .catch(() => Promise.reject(new NoAnswer()));
    if (stored?.userId === this.userId) return (this.tokens = stored);
    if (Math.abs(this.clock.now() - this.countedAtMs) >= SAME_MOMENT_MS) {
      this.countedAtMs = this.clock.now();
      this.emptyReads += 1;
    }
    if (this.emptyReads < EMPTY_READS_TO_BELIEVE) throw new NoAnswer();
    throw new Refusal(401, {
      code: 'not_signed_in',
      message: 'Sign in to continue',
    });
  }

  private async refresh(old: OwnedTokens): Promise<string> {
    const fresh = {
      ...old,
      ...(await this.repository.refresh(old.refreshToken)),
    };
    const stored = await this.vault.swap(old, fresh).catch(carryOn);
    // Using a refresh token that was never stored would void the one that is.
    this.tokens = stored ? fresh : { ...old, accessToken: fresh.accessToken };
    return fresh.accessToken;
  }
}
