import type { ColorName } from './palettes';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** The foreground and background of each tone, shared by badges, banners and row icons. */
export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};
