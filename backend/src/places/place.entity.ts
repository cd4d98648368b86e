import { applyDecorators } from '@nestjs/common';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('places')
export class StoredPlace {
  @PrimaryColumn('text') id!: string;
  @Column('text') nameAr!: string;
  @Column('text') nameEn!: string;
  @Column('text') governorate!: string;
  @Column('float') lat!: number;
  @Column('float') lon!: number;
}

export const PlaceColumn = (): PropertyDecorator =>
  applyDecorators(
    Column('text'),
    ForeignKey(() => StoredPlace),
  );
