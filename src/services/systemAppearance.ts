import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '@/themes';

export interface SystemAppearance {
  /** Sets the colour scheme of what the system draws for the app, such as the share sheet. */
  setAppearance: (appearance: Appearance) => void;
}

export const deviceSystemAppearance: SystemAppearance = {
  setAppearance: (appearance) =>
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
