import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CampaignSort } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { Icon } from '@/components/Icon';
import { SelectSheet } from '@/components/SelectSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { sizes, spacing } from '@/themes';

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
  const sheet = useDisclosure();
  const label = t(`discover.sort.${value}`);

  return (
    <>
      <Touchable
        aria-label={t('discover.sort.title')}
        aria-valuetext={label}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant="chip" color="onSurfaceVariant">
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('discover.sort.title')}
        options={SORT_OPTIONS.map((option) => ({
          ...option,
          label: t(`discover.sort.${option.value}`),
          description: t(`discover.sort.${option.value}Description`, { currency }),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
});
