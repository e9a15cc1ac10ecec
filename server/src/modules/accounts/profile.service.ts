import {
  MAX_PHOTO_BYTES,
  PHOTO_SIZE_PX,
  readPhone,
  UNDIALLABLE,
  type ProfileChange,
  type User,
} from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { ApiError, invalidField, notFound } from '../../core/http/api-error';
import { reencode } from '../../core/images';
import { readCompany } from './company.service';
import type { Caller } from './gate';
import type { PasswordCheck } from './password-check';
import { PhotoEntity, UserEntity } from './user.entity';
import { changeUser, readUser } from './user.service';

export class ProfileService {
  constructor(
    private readonly db: DataSource,
    private readonly passwords: PasswordCheck,
  ) {}

  async update(
    caller: Caller,
    { currentPassword, ...changes }: ProfileChange,
  ): Promise<User> {
    if (changes.notifyNewReservations && caller.role !== 'manager') {
      throw new ApiError(
        'not_allowed',
        'Only managers are told of new reservations',
      );
    }
    const current = await readUser(this.db.manager, caller.id);
    if (changes.phone && changes.phone !== current.phone) {
      const { country } = await readCompany(this.db.manager, caller.companyId);
      if (!readPhone(changes.phone, country))
        throw invalidField('phone', UNDIALLABLE);
    }
    if (changes.email && changes.email !== current.email) {
      await this.passwords.confirm(caller.id, currentPassword);
    }
    return this.db.transaction(manager =>
      changeUser(manager, caller.id, changes),
    );
  }

  async savePhoto(userId: string, base64: string): Promise<User> {
    const image = await reencode(
      { field: 'imageBase64', base64, maxBytes: MAX_PHOTO_BYTES },
      photo => photo.resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX).jpeg({ quality: 85 }),
    );
    return this.db.transaction(async manager => {
      const user = await changeUser(manager, userId, { photoId: randomUUID() });
      await manager.upsert(PhotoEntity, { userId, image }, ['userId']);
      return user;
    });
  }

  async readPhoto(userId: string, photoId: string): Promise<Buffer> {
    const { manager } = this.db;
    if (!(await manager.existsBy(UserEntity, { id: userId, photoId })))
      throw notFound('Photo');
    return (await manager.findOneByOrFail(PhotoEntity, { userId })).image;
  }
}
