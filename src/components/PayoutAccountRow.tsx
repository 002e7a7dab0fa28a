import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/auth';

import { ListRow } from './ListRow';

/** Shows the address that withdrawals are paid to, and opens the screen that changes it. */
export function PayoutAccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payoutEmail } = useCurrentUser();

  return (
    <ListRow
      icon="bank-outline"
      title={t('payoutAccount.title')}
      subtitle={payoutEmail ?? t('payoutAccount.notSet')}
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}
