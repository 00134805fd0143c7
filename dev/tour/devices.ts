/** A window, from under its status bar. A browser would count that bar again in every nested safe area. */
export interface Device {
  width: number;
  height: number;
  homeBar: number;
  textScale?: number;
}

const phone = { width: 390, height: 797, homeBar: 34 };

export const DEVICES = {
  small: { width: 320, height: 548, homeBar: 0 },
  phone,
  'large-text': { ...phone, textScale: 2 },
  tablet: { width: 820, height: 1156, homeBar: 20 },
  'tablet-wide': { width: 1180, height: 796, homeBar: 20 },
} satisfies Record<string, Device>;
