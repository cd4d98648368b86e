import { applyDecorators } from '@nestjs/common';
import { Column, type ColumnOptions, ForeignKey, type ObjectType, PrimaryColumn } from 'typeorm';
import { v7 } from 'uuid';

/** Ids sort by creation, which keeps indexes compact and gives lists their order. */
export const newId = (): string => v7();

export const MomentColumn = (options: ColumnOptions = {}): PropertyDecorator =>
  Column({ type: 'timestamptz', ...options });

export const PiastresColumn = (options: ColumnOptions = {}): PropertyDecorator =>
  Column({ type: 'bigint', ...options });

export const Reference = (
  target: () => ObjectType<object>,
  options: ColumnOptions = {},
): PropertyDecorator => applyDecorators(Column({ type: 'uuid', ...options }), ForeignKey(target));

export abstract class StoredRecord {
  @PrimaryColumn('uuid') id!: string;
  @MomentColumn() createdAt!: Date;
}
