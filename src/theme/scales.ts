export const space = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, sheet: 20, section: 24 } as const;

export const radius = {
  segment: 10,
  icon: 14,
  control: 16,
  card: 20,
  dock: 22,
  sheet: 24,
  header: 28,
  pill: 999,
} as const;

export const size = {
  /** The least that anything tappable measures, either way. */
  target: 44,
  control: 52,
  header: 60,
  tabletFrom: 700,
  sheetWidth: 520,
  formWidth: 600,
  dockWidth: 760,
} as const;

/** Values for `boxShadow`. */
export const shadow = {
  card: '0 2px 12px rgba(0, 0, 0, 0.05)',
  header: '0 6px 20px rgba(0, 0, 0, 0.08)',
  dock: '0 10px 30px rgba(0, 0, 0, 0.12)',
  glow: '0 4px 14px rgba(239, 119, 37, 0.3)',
} as const;

export const opacity = { disabled: 0.45, pressed: 0.6 } as const;

/** How far text grows in headers and bars, which cannot scroll, and in figures that are already large. */
export const FIXED_TEXT_SCALE = 1.35;
