import { Tracked, type World } from './world';

/** Identity takes the first three, a licence the first four, and driving all five. */
export const DOCUMENT_TYPES = [
  'national_id_front',
  'national_id_back',
  'selfie',
  'driving_licence',
  'vehicle_licence',
];

export interface Earning {
  amount: number;
  reportableUntil: number;
}

export class Person extends Tracked {
  balance = 0;
  held = 0;
  readonly earnings: Earning[] = [];
  isSuspended = false;
  isDeleted = false;
  readonly joinedAt: number;
  readonly approved: Set<string>;

  constructor(
    world: World,
    readonly gender: 'male' | 'female',
    readonly documentsAtJoining: number,
  ) {
    super(world);
    this.joinedAt = world.now;
    this.approved = new Set(DOCUMENT_TYPES.slice(0, documentsAtJoining));
  }

  get isVerified(): boolean {
    return this.hasFirstDocuments(3);
  }

  get hasLicence(): boolean {
    return this.hasFirstDocuments(4);
  }

  get isDriver(): boolean {
    return this.hasFirstDocuments(5);
  }

  get isVerifiedWoman(): boolean {
    return this.isVerified && this.gender === 'female';
  }

  /** Nothing but a balance stands in the way of deleting the account. */
  get isIdle(): boolean {
    return this.isIdleBut();
  }

  isIdleBut(ignored?: Tracked): boolean {
    const blocks = (record: Tracked) => record !== ignored && record.blocksDeletionOf(this);
    return this.held === 0 && !this.world.records.some(blocks);
  }

  facts(): unknown[] {
    return [this.balance, this.held, this.isSuspended, this.isDeleted];
  }

  credit(amount: number): void {
    this.balance += amount;
    this.world.books.moneyIn += amount;
  }

  hold(amount: number): void {
    this.balance -= amount;
    this.held += amount;
  }

  release(amount: number): void {
    this.hold(-amount);
  }

  suspend(): void {
    this.isSuspended = true;
    for (const record of this.world.records) record.onSuspension(this);
  }

  revoke(type: string): void {
    const [wasVerified, wasDriver] = [this.isVerified, this.isDriver];
    this.approved.delete(type);
    if (wasVerified === this.isVerified && wasDriver === this.isDriver) return;
    this.world.reach('a verified person lost a document');
    for (const record of this.world.records) record.onRevocation(this);
  }

  /** Whatever is left is given up. */
  deleteAccount(): void {
    this.world.books.fees += this.balance;
    this.balance = 0;
    this.isDeleted = true;
    for (const record of this.world.records) record.onDeletion(this);
  }

  private hasFirstDocuments(count: number): boolean {
    return DOCUMENT_TYPES.slice(0, count).every((type) => this.approved.has(type));
  }
}

export const peopleIn = (world: World): Person[] =>
  world.all(Person).filter((person) => !person.isDeleted);
