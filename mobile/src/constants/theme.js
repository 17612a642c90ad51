export const colors = {
  primary: '#0F3D26',
  action: '#15803D',
  accent: '#4CAF50',
  link: '#166534',
  page: '#F0F2F5',
  surface: '#FFFFFF',
  hairline: '#E8EDF2',
  field: '#F8FAFC',
  fieldBorder: '#E2E8F0',
  outline: '#CBD5E1',
  text: '#0F172A',
  label: '#475569',
  muted: '#5B6B82',
  danger: '#B91C1C',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#CFE3D6',
  onPrimaryTint: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

/** `ink` on `tint`, on white and on the page keeps a contrast of 4.5. */
export const tones = {
  blue: { tint: '#E0F2FE', ink: '#075985' },
  amber: { tint: '#FEF3C7', ink: '#92400E' },
  purple: { tint: '#EDE9FE', ink: '#5B21B6' },
  green: { tint: '#DCFCE7', ink: '#166534' },
  red: { tint: '#FEE2E2', ink: '#B91C1C' },
  slate: { tint: '#F1F5F9', ink: '#475569' },
};

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, field: 12, card: 14, header: 24, pill: 999 };

export const sizes = { touch: 44, field: 52, cramped: 290, readable: 720, wide: 1440, dialog: 400 };

/** How far text in a bar or on a button follows the system's size. Any larger, and bars would fill the screen. */
export const BAR_TEXT = { maxFontSizeMultiplier: 1.3 };

export const shadows = { raised: '0 4px 12px rgba(15, 23, 42, 0.22)' };

export const type = {
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '800', color: colors.text },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '800', color: colors.text },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.text },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700', color: colors.text },
  body: { fontSize: 15, lineHeight: 21, color: colors.text },
  input: { fontSize: 16, fontWeight: '500', color: colors.text },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700', color: colors.label },
  caption: { fontSize: 13, lineHeight: 18, color: colors.muted },
  small: { fontSize: 12, lineHeight: 16, color: colors.muted },
};
