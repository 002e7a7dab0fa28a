import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchAccountButton } from '@/auth';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { getRoles, ROLE_CHOICES, type RoleChoice } from '@/constants/roles';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/themes';
import { playSelectionHaptic } from '@/utils/haptics';

import { RoleCard } from './RoleCard';

const ICONS: Record<RoleChoice, IconName> = {
  promoter: 'link-variant',
  brand: 'storefront-outline',
  both: 'swap-horizontal',
};

export function RoleChoiceScreen({ navigation }: RootScreenProps<'RoleChoice'>): ReactElement {
  const { t } = useTranslation();
  const [selectedChoice, setSelectedChoice] = useState<RoleChoice>('promoter');

  return (
    <ScrollScreen
      title={t('onboarding.roles.title')}
      subtitle={t('onboarding.step', { step: 1, total: 2 })}
      header={<Text color="onSurfaceVariant">{t('onboarding.roles.message')}</Text>}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('Onboarding', { roles: getRoles(selectedChoice) })}
        />
      }
    >
      <View role="radiogroup" aria-label={t('onboarding.roles.title')} style={styles.options}>
        {ROLE_CHOICES.map((choice) => (
          <RoleCard
            key={choice}
            icon={ICONS[choice]}
            title={t(`onboarding.roles.${choice}.title`)}
            description={t(`onboarding.roles.${choice}.description`)}
            isSelected={choice === selectedChoice}
            onPress={() => {
              playSelectionHaptic();
              setSelectedChoice(choice);
            }}
          />
        ))}
      </View>
      <SwitchAccountButton />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
