import * as Clipboard from 'expo-clipboard';

import { playSuccessHaptic } from './haptics';
import { showToast } from './toast';

export async function copyToClipboard(text: string, confirmationMessage: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  playSuccessHaptic();
  showToast({ message: confirmationMessage });
}
