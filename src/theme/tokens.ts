export const space = {xs: 4, sm: 8, gap: 12, page: 16, lg: 24, xl: 32} as const;

export const radius = {badge: 8, input: 12, button: 16, card: 20, sheet: 32, round: 999} as const;

export const size = {touch: 44, input: 48, button: 52} as const;

/** Each weight is a family of its own, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
