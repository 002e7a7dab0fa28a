import * as Clipboard from 'expo-clipboard';

import { showErrorToast } from '@/api/errorMessages';

import { playSuccessHaptic } from './haptics';
import { showToast } from './toast';

/** Reports the result in a toast, and never rejects. */
export async function copyToClipboard(text: string, confirmationMessage: string): Promise<void> {
  try {
    await Clipboard.setStringAsync(text);
  } catch (error) {
    showErrorToast(error);
    return;
  }
  playSuccessHaptic();
  showToast({ message: confirmationMessage });
}
