import type { Role, UserInput } from '@landau/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

export type ContactDetails = Pick<UserInput, 'fullName' | 'email' | 'phone'>;

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') companyId!: string;
  @Column('text') fullName!: string;
  @Column('text') email!: string;
  @Column('text') phone!: string;
  @Column('text', { nullable: true }) licenceNo!: string | null;
  @Column('uuid', { nullable: true }) photoId!: string | null;
  @Column('text') role!: Role;
  @Column('boolean') canViewCharges!: boolean;
  @Column('boolean') active!: boolean;
  @Column('boolean', { default: true }) notifyTripOffers!: boolean;
  @Column('boolean', { default: true }) notifyFlightUpdates!: boolean;
  @Column('boolean', { default: true }) notifyPickupReminders!: boolean;
  @Column('boolean', { default: false }) notifyNewReservations!: boolean;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  /** What the platform last sent, to tell its changes from its repeats. */
  @Column('jsonb') platformDetails!: ContactDetails;
  @Column('timestamptz') updatedAt!: Date;
}

@Entity('photos')
export class PhotoEntity {
  @PrimaryColumn('uuid') userId!: string;
  @Column('bytea') image!: Buffer;
}
