import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementKind } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StatementRow } from '@/components/StatementRow';
import { useDisclosure } from '@/hooks/useDisclosure';

interface HistoryHeaderProps {
  title: string;
  statementKinds: StatementKind[];
}

export function HistoryHeader({ title, statementKinds }: HistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <SectionHeader
        title={title}
        action={{ icon: 'tray-arrow-down', label: t('statements.title'), onPress: sheet.open }}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('statements.title')}
        subtitle={t('statements.subtitle')}
      >
        <RowGroup>
          {statementKinds.map((kind) => (
            <StatementRow key={kind} kind={kind} />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
