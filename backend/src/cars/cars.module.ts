import { Module } from '@nestjs/common';
import { CarCalendar } from './car-calendar';

@Module({ providers: [CarCalendar], exports: [CarCalendar] })
export class CarsModule {}
