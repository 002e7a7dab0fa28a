import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import { useOwnBrandQuery } from '@/api/brands';
import { showErrorToast } from '@/api/errorMessages';
import type { Role } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { ChipGroup } from '@/components/ChipGroup';
import { Text } from '@/components/Text';
import { getRoles, ROLE_CHOICES, type RoleChoice } from '@/constants/roles';
import { useIsOnline } from '@/hooks/useIsOnline';

function getRoleChoice(roles: Role[]): RoleChoice {
  return roles.length > 1 ? 'both' : (roles[0] ?? 'promoter');
}

export function RoleSwitch(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const brandQuery = useOwnBrandQuery({ enabled: false });
  const { mutateAsync: updateMe } = useUpdateMeMutation();
  const [pendingChoice, setPendingChoice] = useState<RoleChoice>();
  const choice = pendingChoice ?? getRoleChoice(user.roles);

  async function hasBrand(): Promise<boolean> {
    return Boolean(brandQuery.data ?? (await brandQuery.refetch({ throwOnError: true })).data);
  }

  async function switchRoles(nextChoice: RoleChoice): Promise<void> {
    if (pendingChoice || nextChoice === choice) return;
    const roles = getRoles(nextChoice);
    setPendingChoice(nextChoice);
    try {
      if (roles.includes('brand') && !(await hasBrand())) {
        navigation.navigate('EditBrand', { roles });
      } else {
        await updateMe({ roles });
      }
    } catch (error) {
      showErrorToast(error);
    }
    setPendingChoice(undefined);
  }

  return (
    <>
      <ChipGroup
        layout="wrap"
        label={t('profile.roles.label')}
        options={ROLE_CHOICES.map((value) => ({ value, label: t(`profile.roles.${value}.title`) }))}
        value={choice}
        isDisabled={!isOnline}
        onChange={switchRoles}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t(`profile.roles.${choice}.description`)}
      </Text>
    </>
  );
}
