/** What a colour says. Enabled is `success`, paused is `warning`, and `accent` is the app's orange. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error' | 'info';

interface ToneColors {
  /** Text and icons. */
  ink: string;
  /** The ground behind them. */
  tint: string;
  /** The border around the tint. */
  edge: string;
}

/** Most pairs only just reach WCAG AA, so never fade one with opacity, except on a disabled control. */
export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  /** The page colour with no opacity: a gradient to plain `transparent` passes through grey. */
  pageClear: string;
  card: string;
  raised: string;
  field: string;
  well: string;
  hairline: string;
  outline: string;
  ink: string;
  inkMuted: string;
  inkHint: string;
  /** Orange for fills, lines and icons. Orange text is `tones.accent.ink`. */
  accent: string;
  onAccent: string;
  strip: string;
  white: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  scheme: 'light',
  page: '#FFFFFF',
  pageClear: '#FFFFFF00',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  field: '#FFFFFF',
  well: '#F2F2F7',
  hairline: '#E0E0E0',
  outline: '#949494',
  ink: '#1A1A1A',
  inkMuted: '#666666',
  inkHint: '#6F6F6F',
  accent: '#EE701B',
  onAccent: '#1A1A1A',
  strip: '#C4512D',
  white: '#FFFFFF',
  scrim: '#00000059',
  tones: {
    neutral: { ink: '#666666', tint: '#F2F2F7', edge: '#E0E0E0' },
    accent: { ink: '#B2500D', tint: '#FDECE0', edge: '#FAD2B7' },
    success: { ink: '#0B7D57', tint: '#DEF5ED', edge: '#B1E8D5' },
    warning: { ink: '#9A6306', tint: '#FEF1DD', edge: '#FCDFAF' },
    error: { ink: '#D31212', tint: '#FDE5E5', edge: '#FAC2C2' },
    info: { ink: '#0B61EE', tint: '#E4EEFE', edge: '#BFD6FC' },
  },
};

export const darkPalette: Palette = {
  scheme: 'dark',
  page: '#1E1F22',
  pageClear: '#1E1F2200',
  card: '#2B2D31',
  raised: '#313338',
  field: '#383A40',
  well: '#383A40',
  hairline: '#3F4147',
  outline: '#727580',
  ink: '#F2F3F5',
  inkMuted: '#B5BAC1',
  inkHint: '#A2A3A5',
  accent: '#EF7725',
  onAccent: '#1A1A1A',
  strip: '#C4512D',
  white: '#FFFFFF',
  scrim: '#00000073',
  tones: {
    neutral: { ink: '#B5BAC1', tint: '#383A40', edge: '#4E5058' },
    accent: { ink: '#F18840', tint: '#46372F', edge: '#6B452D' },
    success: { ink: '#28BB66', tint: '#2A3E37', edge: '#28553F' },
    warning: { ink: '#F0B232', tint: '#474031', edge: '#6C5931' },
    error: { ink: '#F68083', tint: '#473034', edge: '#6D3337' },
    info: { ink: '#939CF7', tint: '#31354C', edge: '#3A4071' },
  },
};
