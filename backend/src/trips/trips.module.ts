import { Module } from '@nestjs/common';
import { TripSeats } from './trip-seats';

@Module({ providers: [TripSeats], exports: [TripSeats] })
export class TripsModule {}
