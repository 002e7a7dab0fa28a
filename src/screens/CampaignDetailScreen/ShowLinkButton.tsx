import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { useLinkQuery } from '@/api/links';
import { Button } from '@/components/Button';
import { LinkSheet } from '@/components/LinkSheet';
import type { Disclosure } from '@/hooks/useDisclosure';

interface ShowLinkButtonProps {
  linkId: string;
  sheet: Disclosure;
}

/** Opens an existing link. A cached link opens offline too. */
export function ShowLinkButton({ linkId, sheet }: ShowLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const { data: link, refetch } = useLinkQuery(linkId);

  const showLink = async (): Promise<void> => {
    sheet.open();
    if (link) return;

    const { error } = await refetch();
    if (error) {
      sheet.close();
      showErrorToast(error);
    }
  };

  return (
    <>
      <Button
        label={t('campaignDetail.showLink')}
        icon="check"
        isLoading={sheet.isOpen && !link}
        requiresConnection={!link}
        onPress={showLink}
      />
      {link ? <LinkSheet link={link} isOpen={sheet.isOpen} onClose={sheet.close} /> : null}
    </>
  );
}
