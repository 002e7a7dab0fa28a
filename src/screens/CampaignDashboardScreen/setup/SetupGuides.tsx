import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { showErrorToast } from '@/api/errorMessages';
import type { Campaign, Setup } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { CopyField } from '@/components/CopyField';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useDisclosure } from '@/hooks/useDisclosure';

import { buildSnippet, type GuideName } from './snippets';

const GUIDES: { name: GuideName; icon: IconName }[] = [
  { name: 'test', icon: 'flask-outline' },
  { name: 'script', icon: 'code-tags' },
  { name: 'sale', icon: 'cart-check' },
  { name: 'linkCode', icon: 'ticket-confirmation-outline' },
  { name: 'refund', icon: 'undo' },
];

interface SetupGuidesProps {
  campaign: Campaign;
  setup: Setup;
  /** Repeated in the test's sheet, where its result is awaited. */
  statusBanner: ReactNode;
}

/** The steps of an integration. Each opens a sheet with text to copy. */
export function SetupGuides({ campaign, setup, statusBanner }: SetupGuidesProps): ReactElement {
  const { t } = useTranslation();
  const guides = GUIDES.filter(({ name }) => name !== 'linkCode' || campaign.acceptsLinkCodes);

  return (
    <>
      <SectionHeader title={t('setup.guides.title')} />
      <RowGroup>
        {guides.map(({ name, icon }) => (
          <GuideRow
            key={name}
            name={name}
            icon={icon}
            snippet={buildSnippet(name, setup, campaign.currency)}
          >
            {name === 'test' ? statusBanner : null}
          </GuideRow>
        ))}
      </RowGroup>
    </>
  );
}

interface GuideRowProps {
  name: GuideName;
  icon: IconName;
  snippet: string;
  children: ReactNode;
}

function GuideRow({ name, icon, snippet, children }: GuideRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const title = t(`setup.guides.${name}.title`);
  const isCommand = name !== 'script';

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`setup.guides.${name}.hint`)}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        subtitle={t(`setup.guides.${name}.instructions`)}
      >
        <CopyField
          label={t(isCommand ? 'setup.guides.command' : 'setup.guides.snippet')}
          value={snippet}
          hint={isCommand ? t('setup.guides.containsSecret') : undefined}
          variant="code"
        />
        {children}
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => Share.share({ message: snippet }).catch(showErrorToast)}
        />
      </BottomSheet>
    </>
  );
}
