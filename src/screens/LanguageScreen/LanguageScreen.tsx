import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { LANGUAGE_NAMES, LANGUAGES, useLanguagePreference, type LanguagePreference } from '@/i18n';
import { playSelectionHaptic } from '@/utils/haptics';

function LanguageRow({ value }: { value: LanguagePreference }): ReactElement {
  const { t } = useTranslation();
  const { preference, systemLanguage, setPreference } = useLanguagePreference();
  const isSystem = value === 'system';

  function selectLanguage(): void {
    playSelectionHaptic();
    setPreference(value).catch(showErrorToast);
  }

  return (
    <ListRow
      role="radio"
      aria-checked={value === preference}
      accessibilityLanguage={isSystem ? undefined : value}
      title={isSystem ? t('settings.language.system') : LANGUAGE_NAMES[value]}
      subtitle={
        isSystem
          ? t('settings.language.followsDevice', { language: LANGUAGE_NAMES[systemLanguage] })
          : undefined
      }
      trailing={value === preference ? <Icon name="check-circle" color="primary" /> : null}
      onPress={selectLanguage}
    />
  );
}

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('settings.language.title')}>
      <RowGroup>
        <LanguageRow value="system" />
      </RowGroup>
      <RowGroup>
        {LANGUAGES.map((language) => (
          <LanguageRow key={language} value={language} />
        ))}
      </RowGroup>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('settings.language.formats')}
      </Text>
    </ScrollScreen>
  );
}
