/** Seats that were taken are on sale again. The trip is locked, and already shows them. */
export class SeatsFreed {
  constructor(readonly tripId: string) {}
}
