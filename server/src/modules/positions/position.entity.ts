import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('vehicle_positions')
export class PositionEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: number;
  @Column('uuid') driverId!: string;
  @Column('uuid', { nullable: true }) tripId!: string | null;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  @Column('double precision', { nullable: true }) speedMps!: number | null;
  @Column('double precision', { nullable: true }) heading!: number | null;
  @Column('timestamptz') recordedAt!: Date;
  @Column('timestamptz') receivedAt!: Date;
}
