export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const radius = {
  control: 14,
  field: 16,
  button: 18,
  card: 22,
  sheet: 28,
  round: 999,
} as const;

export const size = { touch: 44, control: 54, phoneWidth: 480 } as const;
