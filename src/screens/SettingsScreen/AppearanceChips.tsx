import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { APPEARANCES, useAppearance, type Appearance } from '@/themes';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  system: 'cellphone',
};

export function AppearanceChips(): ReactElement {
  const { t } = useTranslation();
  const { appearance, setAppearance } = useAppearance();

  return (
    <>
      <Text variant="label" color="onSurfaceVariant" role="heading">
        {t('settings.appearance.title')}
      </Text>
      <ChipGroup
        layout="wrap"
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
