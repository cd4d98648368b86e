import { ACCOUNT_COMMANDS } from './accounts';
import { BOOKING_COMMANDS } from './bookings';
import { CAR_COMMANDS } from './cars';
import { CLAIM_COMMANDS } from './claims';
import { HANDOVER_COMMANDS } from './handovers';
import { RENTAL_COMMANDS } from './rentals';
import { REPORT_COMMANDS } from './reports';
import { RULING_COMMANDS } from './rulings';
import { SERVICE_COMMANDS } from './services';
import { TRIP_COMMANDS } from './trips';
import { WALLET_COMMANDS } from './wallet';

export const COMMANDS = {
  ...TRIP_COMMANDS,
  ...BOOKING_COMMANDS,
  ...CAR_COMMANDS,
  ...RENTAL_COMMANDS,
  ...HANDOVER_COMMANDS,
  ...CLAIM_COMMANDS,
  ...RULING_COMMANDS,
  ...SERVICE_COMMANDS,
  ...WALLET_COMMANDS,
  ...REPORT_COMMANDS,
  ...ACCOUNT_COMMANDS,
};

export type CommandName = keyof typeof COMMANDS;
export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];
