import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { webcrypto } from 'node:crypto';

const LIFETIME = '15m';

interface Claims {
  sid: string;
  exp: number;
}

export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;
  // A phone shows the same token hundreds of times. Its signature needs one check.
  private readonly verified = new LRUCache<string, Claims>({ max: 20_000 });

  constructor(secret: string) {
    this.key = webcrypto.subtle.importKey(
      'raw',
      Buffer.from(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  async issue(userId: string, signInId: string): Promise<string> {
    return new SignJWT({ sid: signInId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setIssuedAt()
      .setExpirationTime(LIFETIME)
      .sign(await this.key);
  }

  /** Null when the token is forged or has expired. */
  async signInIdOf(token: string): Promise<string | null> {
    const claims = this.verified.get(token) ?? (await this.verify(token));
    return claims && claims.exp * 1000 > Date.now() ? claims.sid : null;
  }

  private async verify(token: string): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify<Claims>(token, await this.key, {
        algorithms: ['HS256'],
        requiredClaims: ['sid', 'exp'],
      });
      this.verified.set(token, payload);
      return payload;
    } catch {
      return null;
    }
  }
}
