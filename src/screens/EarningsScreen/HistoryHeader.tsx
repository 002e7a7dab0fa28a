import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StatementKind } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StatementRow } from '@/components/StatementRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/themes';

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
        trailing={
          <Button
            variant="text"
            size="compact"
            icon="tray-arrow-down"
            label={t('statements.title')}
            onPress={sheet.open}
            style={styles.button}
          />
        }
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

const styles = StyleSheet.create({
  // Aligns the label with the screen margin and the title, and keeps the full touch target.
  button: { marginHorizontal: -spacing.xl, marginVertical: -spacing.md },
});
