import type { Shift } from '../../../core/shift';
import { carryOn } from '../../../core/turns';
import { userReceived } from '../../account/store/account.slice';
import { profileRepository } from '../repositories/profile.repository';

// Hermes has it, but React Native's typings leave it out.
declare function btoa(binary: string): string;

const PHOTO = 'profile-photo';

export interface KeptPhoto {
  photoUrl: string | null;
  jpegBase64: string;
}

const toBase64 = (bytes: Uint8Array): string =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

/** Keeps the user's photo on the phone, so that it shows with no signal. */
export class ProfilePhoto {
  constructor(private readonly shift: Shift) {}

  /** As base64. Each photo has its own address, so a kept one is never out of date. */
  async read(photoUrl: string): Promise<string> {
    const { api, cache } = this.shift;
    const kept = await cache.read<KeptPhoto>(PHOTO).catch(carryOn);
    if (kept?.photoUrl === photoUrl) return kept.jpegBase64;
    const jpegBase64 = toBase64(await profileRepository(api).photo(photoUrl));
    await this.keep({ photoUrl, jpegBase64 });
    return jpegBase64;
  }

  async replace(jpegBase64: string): Promise<KeptPhoto> {
    const user = await profileRepository(this.shift.api).savePhoto(jpegBase64);
    const photo = { photoUrl: user.photoUrl, jpegBase64 };
    await this.keep(photo);
    this.shift.dispatch(userReceived(user));
    return photo;
  }

  private keep(photo: KeptPhoto): Promise<void> {
    return this.shift.cache.write(PHOTO, photo).catch(carryOn);
  }
}
