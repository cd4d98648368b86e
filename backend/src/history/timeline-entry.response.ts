import type { Instant } from '@intercity/domain/cairo-time';
import * as Out from '../http/response-fields';

export class TimelineEntry {
  @Out.Text() status!: string;
  @Out.Instant() at!: Instant;
}
