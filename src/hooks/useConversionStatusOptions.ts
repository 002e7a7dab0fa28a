import { useTranslation } from 'react-i18next';

import type { ConversionStatus } from '@/api/types';

const STATUSES: ConversionStatus[] = ['pending', 'approved', 'paid', 'rejected'];

/** The statuses by which a list of conversions can be filtered. */
export function useConversionStatusOptions(): { value: ConversionStatus; label: string }[] {
  const { t } = useTranslation();
  return STATUSES.map((value) => ({ value, label: t(`conversions.states.${value}`) }));
}
