import type { ViewportSize } from '@playwright/test';

export interface Variant {
  title: string;
  language: 'en' | 'de' | 'ja';
  viewport: ViewportSize;
  colorSchemes: ('light' | 'dark')[];
}

/** Selects screenshots by `SCREEN.STATE`. */
export const SCREEN_FILTER = new RegExp(process.env.SCREENS ?? '');

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

export const VARIANTS: Variant[] = [
  { title: 'English', language: 'en', viewport: PHONE, colorSchemes: ['light', 'dark'] },
  { title: 'German', language: 'de', viewport: SMALL_PHONE, colorSchemes: ['light'] },
  { title: 'Japanese', language: 'ja', viewport: SMALL_PHONE, colorSchemes: ['light'] },
];
