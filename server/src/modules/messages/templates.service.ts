import type { MessageTemplate } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { DataSource, EntityManager } from 'typeorm';
import { lockId } from '../../core/database/locks';
import { isSame } from '../../core/equality';
import { advanceCompanyFeed } from '../accounts/feeds';
import { TemplateEntity } from './message.entity';

export const listTemplates = (
  manager: EntityManager,
  companyId: string,
): Promise<MessageTemplate[]> =>
  manager.find(TemplateEntity, {
    select: { id: true, companyId: true, body: true },
    where: { companyId },
    order: { rank: 'ASC' },
  });

export const replaceTemplates = (
  db: DataSource,
  companyId: string,
  bodies: string[],
): Promise<MessageTemplate[]> =>
  db.transaction(async manager => {
    await lockId(manager, companyId);
    const current = await listTemplates(manager, companyId);
    if (
      isSame(
        bodies,
        current.map(template => template.body),
      )
    )
      return current;

    await manager.delete(TemplateEntity, { companyId });
    await manager.insert(
      TemplateEntity,
      bodies.map((body, rank) => ({ id: randomUUID(), companyId, rank, body })),
    );
    await advanceCompanyFeed(manager, companyId);
    return listTemplates(manager, companyId);
  });
