import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTopics } from '@/api/topics';
import { useCurrentUser } from '@/auth';
import { ListRow } from '@/components/ListRow';
import { NotificationsButton } from '@/components/NotificationsButton';
import { RowGroup } from '@/components/RowGroup';
import { RowSection } from '@/components/RowSection';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SignOutRow } from '@/components/SignOutRow';
import { SummaryCard } from '@/components/SummaryCard';
import { useDisplayNames } from '@/i18n';
import type { TabScreenProps } from '@/navigation/types';

import { BrandSection } from './BrandSection';
import { RoleSwitch } from './RoleSwitch';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { getCountryName } = useDisplayNames();
  const queryClient = useQueryClient();
  const { displayName, email, country, currency, roles } = useCurrentUser();

  return (
    <ScrollScreen
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
      actions={<NotificationsButton />}
      header={
        <>
          <SummaryCard title={displayName} message={email} />
          <RoleSwitch />
        </>
      }
      onRefresh={() => invalidateTopics(queryClient, ['account'])}
    >
      <RowSection label={t('settings.sections.account')}>
        <ListRow
          icon="account-edit-outline"
          title={t('profile.editProfile')}
          subtitle={`${getCountryName(country)} · ${currency}`}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          subtitle={t('profile.settingsSummary')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowSection>
      {roles.includes('brand') ? <BrandSection /> : null}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </ScrollScreen>
  );
}
