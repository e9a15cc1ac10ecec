import {
  fillPath,
  routes,
  user as userReply,
  type User,
  type UserInput,
} from '@landau/contract';
import type { DataSource, EntityManager, FindOptionsWhere } from 'typeorm';
import { brokenUniqueKey } from '../../core/database/failures';
import { FOR_CHANGE, lockId } from '../../core/database/locks';
import { wouldChange } from '../../core/equality';
import { ApiError, notFound } from '../../core/http/api-error';
import { stampAfter } from '../../core/time';
import { codeMailJob } from './code-mail';
import { advanceUserFeeds } from './feeds';
import { DeviceTokenEntity } from './sign-in.entity';
import { UserEntity, type ContactDetails } from './user.entity';

export const presentUser = (user: UserEntity): User =>
  userReply.parse({
    ...user,
    authSubject: user.id,
    photoUrl: user.photoId && fillPath(routes.getPhoto, { id: user.photoId }),
    updatedAt: user.updatedAt.toISOString(),
  });

export const readUser = async (
  manager: EntityManager,
  id: string,
): Promise<User> =>
  presentUser(await manager.findOneByOrFail(UserEntity, { id }));

export const lockUser = (
  manager: EntityManager,
  where: FindOptionsWhere<UserEntity>,
): Promise<UserEntity | null> =>
  manager.findOne(UserEntity, { where, lock: FOR_CHANGE });

function nameTakenEmail(error: unknown): never {
  if (brokenUniqueKey(error) !== 'users_email_key') throw error;
  const email = 'Another account already uses this email address';
  throw new ApiError('conflict', email, { email });
}

/** Saves changes to a user's record and tells their devices. */
export async function changeUser(
  manager: EntityManager,
  id: string,
  changes: Partial<UserEntity>,
): Promise<User> {
  const before = await lockUser(manager, { id });
  if (!before) throw notFound('User');
  if (!wouldChange(before, changes)) return presentUser(before);

  const stamped = { ...changes, updatedAt: stampAfter(before.updatedAt) };
  const after = { ...before, ...stamped };
  await manager.update(UserEntity, id, stamped).catch(nameTakenEmail);
  if (!after.active) await manager.delete(DeviceTokenEntity, { userId: id });
  await advanceUserFeeds(manager, [id]);
  return presentUser(after);
}

/** Only what the platform itself changed, so that a repeat undoes no edit of the driver's. */
const changedDetails = (
  last: ContactDetails,
  sent: ContactDetails,
): Partial<ContactDetails> =>
  Object.fromEntries(
    Object.entries(sent).filter(
      ([field, value]) => last[field as keyof ContactDetails] !== value,
    ),
  );

export const putUser = (
  db: DataSource,
  { id, companyId }: { id: string; companyId: string },
  { role, canViewCharges, active, ...details }: UserInput,
): Promise<User> =>
  db.transaction(async manager => {
    await lockId(manager, id);
    const known = await lockUser(manager, { id });
    if (known && known.companyId !== companyId) throw notFound('User');

    const standing = { role, canViewCharges, active, platformDetails: details };
    if (known) {
      await changeUser(manager, id, {
        ...standing,
        ...changedDetails(known.platformDetails, details),
      });
    } else {
      await manager
        .insert(UserEntity, {
          id,
          companyId,
          ...standing,
          ...details,
          updatedAt: new Date(),
        })
        .catch(nameTakenEmail);
    }

    const user = await readUser(manager, id);
    if (!known?.passwordHash && known?.email !== user.email) {
      await codeMailJob.add(manager, {
        email: user.email,
        purpose: 'invitation',
      });
    }
    return user;
  });
