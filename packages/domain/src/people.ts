export const VERIFICATION_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

/** What an operator has confirmed about a person. */
export interface Standing {
  verification: VerificationStatus;
  /** Identity and driving licence are approved. */
  licenceVerified: boolean;
  /** Identity and both licences are approved. */
  driverVerified: boolean;
  gender: Gender | null;
}

export function isVerifiedWoman({ verification, gender }: Standing): boolean {
  return verification === 'verified' && gender === 'female';
}

/** Whether something that the person could book or offer is now closed to them. */
export function hasLostStanding(before: Standing, after: Standing): boolean {
  return (
    (before.verification === 'verified' && after.verification !== 'verified') ||
    (before.driverVerified && !after.driverVerified) ||
    (isVerifiedWoman(before) && !isVerifiedWoman(after))
  );
}

/** A name such as عبد الرحمن or Abu Bakr is written as two words. */
export function firstNameOf(name: string): string {
  return /^((عبد|[أا]بو|abd|abd[eu]l|abo?u) )?([ae]l )?\S*/i.exec(name)?.[0] ?? '';
}
