import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/api/config';
import { showErrorToast } from '@/api/errorMessages';
import { ListRow } from '@/components/ListRow';
import { PayoutAccountRow } from '@/components/PayoutAccountRow';
import { RowSection } from '@/components/RowSection';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SignOutRow } from '@/components/SignOutRow';
import { LANGUAGE_NAMES, useLanguagePreference } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';

import { AppearanceChips } from './AppearanceChips';
import { SignOutEverywhereRow } from './SignOutEverywhereRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion, passkeys } = useServices();
  const { preference } = useLanguagePreference();
  const supportEmail = useConfigQuery().data?.supportEmail;

  return (
    <ScrollScreen title={t('settings.title')} header={<AppearanceChips />}>
      <RowSection label={t('settings.sections.preferences')}>
        <ListRow
          icon="translate"
          title={t('settings.language.title')}
          value={
            preference === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[preference]
          }
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="bell-outline"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <PayoutAccountRow />
      </RowSection>
      <RowSection label={t('settings.sections.security')}>
        {passkeys.isSupported() ? (
          <ListRow
            icon="fingerprint"
            title={t('settings.passkeys.title')}
            onPress={() => navigation.navigate('Passkeys')}
          />
        ) : null}
        <SignOutEverywhereRow />
      </RowSection>
      <RowSection label={t('settings.sections.about')}>
        {supportEmail ? (
          <ListRow
            icon="lifebuoy"
            title={t('settings.contactSupport')}
            subtitle={supportEmail}
            onPress={() => void openURL(`mailto:${supportEmail}`).catch(showErrorToast)}
          />
        ) : null}
        <ListRow icon="information-outline" title={t('settings.version')} value={appVersion} />
      </RowSection>
      <RowSection label={t('settings.sections.account')}>
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('settings.deleteAccount.title')}
          titleColor="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowSection>
    </ScrollScreen>
  );
}
