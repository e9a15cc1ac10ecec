import type { Alert, AlertType } from '@landau/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('alerts')
export class AlertEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('bigint') feedVersion!: number;
  @Column('uuid') tripId!: string;
  @Column('text') type!: AlertType;
  @Column('text') title!: string;
  @Column('text') body!: string;
  @Column('jsonb') bodyParts!: Alert['bodyParts'];
  @Column('text') tone!: Alert['tone'];
  @Column('boolean') muted!: boolean;
  @Column('boolean') read!: boolean;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) shownAt!: Date | null;
  @Column('timestamptz', { nullable: true }) mailedAt!: Date | null;
}
