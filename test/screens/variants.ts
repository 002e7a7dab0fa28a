import type { ViewportSize } from '@playwright/test';

export interface Variant {
  title: string;
  language: 'en' | 'de' | 'ja';
  viewport: ViewportSize;
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number };
  colorSchemes: ('light' | 'dark')[];
}

/** Selects screenshots by `SCREEN.STATE`. */
export const SCREEN_FILTER = new RegExp(process.env.SCREENS ?? '');

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } };

export const VARIANTS: Variant[] = [
  { title: 'English', language: 'en', ...PHONE, colorSchemes: ['light', 'dark'] },
  { title: 'German', language: 'de', ...SMALL_PHONE, colorSchemes: ['light'] },
  { title: 'Japanese', language: 'ja', ...SMALL_PHONE, colorSchemes: ['light'] },
];
