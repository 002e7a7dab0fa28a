import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/auth';
import { ChipGroup } from '@/components/ChipGroup';
import type { EarningsView, TabScreenProps } from '@/navigation/types';

import { BrandFunding } from './funding/BrandFunding';
import { PromoterEarnings } from './earnings/PromoterEarnings';

/** Shows Earnings to a promoter, Funding to a brand, and a switch to an account with both roles. */
export function EarningsScreen({ navigation, route }: TabScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();

  if (!roles.includes('brand')) return <PromoterEarnings />;
  if (!roles.includes('promoter')) return <BrandFunding />;

  const view = route.params?.view ?? 'earnings';
  const viewSwitch = (
    <ChipGroup<EarningsView>
      label={t('earnings.viewSwitch')}
      options={[
        { value: 'earnings', label: t('earnings.title') },
        { value: 'funding', label: t('funding.title') },
      ]}
      value={view}
      onChange={(nextView) => navigation.setParams({ view: nextView })}
    />
  );
  return view === 'earnings' ? (
    <PromoterEarnings viewSwitch={viewSwitch} />
  ) : (
    <BrandFunding viewSwitch={viewSwitch} />
  );
}
