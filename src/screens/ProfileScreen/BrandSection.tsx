import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnBrandQuery } from '@/api/brands';
import type { Brand } from '@/api/types';
import { ActionRow } from '@/components/ActionRow';
import { BrandLogo } from '@/components/BrandLogo';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { RowSection } from '@/components/RowSection';
import { useRestorePlan } from '@/hooks/useRestorePlan';
import { ListSkeleton } from '@/components/ListSkeleton';

import { PlanRow } from './PlanRow';
import { usePlansQuery } from '@/api/plans';

const LOGO_SIZE = 36;

function BrandRows({ brand }: { brand: Brand | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restorePlan, isRestoring } = useRestorePlan();
  const hasStore = Boolean(usePlansQuery().data?.length);

  return (
    <RowSection label={t('onboarding.brand.title')}>
      <ListRow
        icon={brand ? undefined : 'storefront-outline'}
        leading={
          brand && (
            <BrandLogo
              name={brand.name}
              logoUrl={brand.logoUrl}
              category={brand.category}
              size={LOGO_SIZE}
            />
          )
        }
        title={brand?.name ?? t('profile.brand.setUp')}
        maxTitleLines={1}
        subtitle={t('profile.brand.summary')}
        onPress={() => navigation.navigate('EditBrand')}
      />
      {brand && <PlanRow brand={brand} />}
      {brand && hasStore && (
        <ActionRow
          icon="restore"
          title={t('paywall.restore')}
          isLoading={isRestoring}
          onPress={restorePlan}
        />
      )}
    </RowSection>
  );
}

export function BrandSection(): ReactElement {
  const brandQuery = useOwnBrandQuery();

  return (
    <QueryContent
      query={brandQuery}
      layout="banner"
      skeleton={<ListSkeleton layout="grouped" rowCount={2} />}
    >
      {(brand) => <BrandRows brand={brand} />}
    </QueryContent>
  );
}
