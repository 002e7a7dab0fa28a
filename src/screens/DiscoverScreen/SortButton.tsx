import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampaignSort } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { SelectButton } from '@/components/SelectButton';

const SORT_OPTIONS = [
  { value: 'newest', icon: 'clock-outline' },
  { value: 'earnings', icon: 'trending-up' },
] as const;

interface SortButtonProps {
  value: CampaignSort;
  onChange: (sort: CampaignSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useCurrentUser();

  return (
    <SelectButton
      label={t('discover.sort.title')}
      options={SORT_OPTIONS.map((option) => ({
        ...option,
        label: t(`discover.sort.${option.value}`),
        description: t(`discover.sort.${option.value}Description`, { currency }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
