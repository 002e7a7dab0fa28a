import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useOwnBrandQuery } from '@/api/brands';
import { usePlansQuery } from '@/api/plans';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import type { RootScreenProps } from '@/navigation/types';

import { PaywallLayout } from './PaywallLayout';
import { PlanRequest } from './PlanRequest';
import { StorePurchase } from './StorePurchase';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const brandQuery = useOwnBrandQuery({ refetchOnMount: 'always' });
  const plansQuery = usePlansQuery();
  const isFocused = useIsFocused();
  const brand = brandQuery.data;
  const plans = plansQuery.data;
  const isPlanActive = brand?.planStatus === 'active';
  // The cache can still say `active` when the server has just refused for lack of a plan.
  const isPlanConfirmed = isPlanActive && brandQuery.isFetchedAfterMount;
  const opensEditor = route.params?.next === 'editor';

  // The brand query follows a purchase, a restore and an activation by the operator alike.
  useEffect(() => {
    if (!isPlanConfirmed || !isFocused) return;

    if (opensEditor) {
      navigation.replace('CampaignEditor');
    } else {
      navigation.goBack();
    }
  }, [isFocused, isPlanConfirmed, navigation, opensEditor]);

  if (!brand || !plans || (isPlanActive && !isPlanConfirmed)) {
    const query = {
      data: undefined,
      error: brandQuery.error ?? plansQuery.error,
      refetch: (): Promise<unknown> => Promise.all([brandQuery.refetch(), plansQuery.refetch()]),
    };
    return (
      <PaywallLayout>
        <QueryContent
          query={query}
          layout="banner"
          skeleton={<ListSkeleton layout="grouped" rowCount={1} />}
        >
          {() => null}
        </QueryContent>
      </PaywallLayout>
    );
  }

  const [firstPlan] = plans;
  return firstPlan ? (
    <StorePurchase plans={plans} initialPlan={firstPlan} />
  ) : (
    <PlanRequest brand={brand} />
  );
}
