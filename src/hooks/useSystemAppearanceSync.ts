import { useEffect } from 'react';

import { useServices } from '@/services';
import { useAppearance } from '@/themes';

/** Applies the chosen appearance to the share sheet, the photo picker and other system views. */
export function useSystemAppearanceSync(): void {
  const { systemAppearance } = useServices();
  const { appearance } = useAppearance();

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);
}
