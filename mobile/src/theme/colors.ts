export const colors = {
  canvas: '#09090B',
  field: '#0B0B0E',
  surface: '#18181B',
  dialog: '#111113',
  border: '#27272A',
  strongBorder: '#3F3F46',
  text: '#F4F4F5',
  secondaryText: '#A1A1AA',
  placeholder: '#8B8B94',
  onAccent: '#09090B',
  unread: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;

export interface Tint {
  /** For buttons, icons and lines. */
  solid: string;
  text: string;
  fill: string;
  border: string;
}

export const tints = {
  neutral: {
    solid: colors.text,
    text: '#D4D4D8',
    fill: colors.border,
    border: colors.strongBorder,
  },
  success: { solid: '#10B981', text: '#86EFAC', fill: '#0F2A1C', border: '#14532D' },
  warning: { solid: '#F59E0B', text: '#FCD34D', fill: '#3F2B05', border: '#78500A' },
  danger: { solid: '#F87171', text: '#FCA5A5', fill: '#2A1215', border: '#7F1D1D' },
} as const satisfies Record<string, Tint>;

export const accents = {
  trips: { solid: '#38BDF8', text: '#7DD3FC', fill: '#082F49', border: '#0369A1' },
  rentals: { solid: '#FB923C', text: '#FDBA74', fill: '#3F1F0F', border: '#9A3412' },
  services: tints.warning,
  wallet: tints.success,
  profile: tints.neutral,
} as const satisfies Record<string, Tint>;

export type AccentName = keyof typeof accents;

export const mapColors = {
  water: '#0A1622',
  land: '#18181B',
  border: '#27272A',
  river: '#164E63',
  road: '#3F3F46',
  route: accents.trips.solid,
  destination: tints.danger.solid,
  car: tints.warning.solid,
} as const;
