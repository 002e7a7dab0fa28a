import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from './ChipGroup';

const DAY_COUNTS = [7, 30, 90];

interface PeriodChipsProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function PeriodChips({ dayCount, onChange }: PeriodChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipGroup
      label={t('linkStats.period')}
      options={DAY_COUNTS.map((count) => ({
        value: count,
        label: t('components.counts.days', { count }),
      }))}
      value={dayCount}
      onChange={onChange}
    />
  );
}
