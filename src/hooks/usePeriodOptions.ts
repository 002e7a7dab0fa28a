import { useTranslation } from 'react-i18next';

export const DEFAULT_DAY_COUNT = 30;
const DAY_COUNTS = [7, 30, 90];

/** The periods that statistics cover, as options whose value is a day count. */
export function usePeriodOptions(): { value: number; label: string }[] {
  const { t } = useTranslation();
  return DAY_COUNTS.map((count) => ({
    value: count,
    label: t('components.counts.days', { count }),
  }));
}
