import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { useFormatters } from '@/i18n';
import type { DashboardSection } from '@/navigation/types';

const SECTIONS: DashboardSection[] = ['overview', 'conversions', 'promoters', 'setup'];

interface SectionChipsProps {
  section: DashboardSection;
  pendingCount: number | undefined;
  onChange: (section: DashboardSection) => void;
}

export function SectionChips({ section, pendingCount, onChange }: SectionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactCount } = useFormatters();

  const options = SECTIONS.map((value) => {
    const name = t(`dashboard.sections.${value}`);
    const hasCount = value === 'conversions' && pendingCount;
    return { value, label: hasCount ? `${name} · ${formatCompactCount(pendingCount)}` : name };
  });

  return (
    <ChipGroup
      label={t('dashboard.sections.label')}
      options={options}
      value={section}
      onChange={onChange}
    />
  );
}
