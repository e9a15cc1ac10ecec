import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One device's stay. Its refresh tokens and device token are deleted with it. */
@Entity('sign_ins')
export class SignInEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('timestamptz') expiresAt!: Date;
}

@Entity('refresh_tokens')
export class RefreshTokenEntity {
  @PrimaryColumn('text') hash!: string;
  @Column('uuid') signInId!: string;
  @Column('integer') generation!: number;
}

@Entity('device_tokens')
export class DeviceTokenEntity {
  @PrimaryColumn('text') token!: string;
  @Column('uuid') userId!: string;
  @Column('uuid') signInId!: string;
  @Column('text') platform!: string;
  @Column('timestamptz') updatedAt!: Date;
}

@Entity('mailed_codes')
export class MailedCodeEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') hash!: string;
  @Column('integer') triesLeft!: number;
  @Column('timestamptz') expiresAt!: Date;
}
