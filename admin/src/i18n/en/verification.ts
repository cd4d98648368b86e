export const verification = {
  queue: 'People waiting, oldest first',
  empty: 'Nobody is waiting. New documents appear here as they arrive.',
  previous: 'Previous',
  next: 'Next',
  clearedByOther: 'A colleague has just finished with this person. Go on to the next.',
  gender: 'Gender on the ID',
  genderNeeded: 'First choose the gender on the ID.',
  photosFirst: 'You can approve a photo once it has loaded.',
  approve: 'Approve',
  approveAll: 'Approve all ({{total}})',
  approved: 'Approved for {{name, isolated}}',
  rejecting: 'Reject: {{document}}',
  revoke: 'Revoke approval',
  revocationEffects: {
    licence:
      '{{document}}: the trips, rentals, offers and jobs that they provide are cancelled and refunded, and their cars are paused. A new approval brings none of it back.',
    identity:
      '{{document}}: they are no longer verified. All that they provide, their rentals, and their seats on verified-only or women-only trips are cancelled and refunded. A new approval brings none of it back.',
  },
  saveGender: 'Save the gender',
  genderEffects: 'Their women-only trips and seats will be cancelled and refunded.',
  status: { pending: 'Waiting', approved: 'Approved', rejected: 'Rejected' },
  keys: { pick: 'pick a photo', zoom: 'enlarge it', approve: 'approve it', reject: 'reject it' },
} as const;
