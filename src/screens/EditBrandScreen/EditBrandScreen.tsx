import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import { useOwnBrandQuery } from '@/api/brands';
import { BrandFields } from '@/components/BrandFields';
import { EditFormScreen } from '@/components/EditFormScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { SummaryCard } from '@/components/SummaryCard';
import { useSaveBrand } from '@/hooks/useSaveBrand';
import type { RootScreenProps } from '@/navigation/types';
import { createBrandSchema, getBrandValues, type BrandValues } from '@/utils/brandForm';

const brandSchema = createBrandSchema();

/** Edits the account's brand, or creates it when the account first takes the brand role. */
export function EditBrandScreen({ route }: RootScreenProps<'EditBrand'>): ReactElement {
  const { t } = useTranslation();
  const brandQuery = useOwnBrandQuery();
  const saveBrand = useSaveBrand();
  const { mutateAsync: updateMe } = useUpdateMeMutation();
  const roles = route.params?.roles;
  const title = t(roles ? 'profile.brand.setUp' : 'profile.brand.edit');

  async function saveBrandAndRoles(values: BrandValues): Promise<void> {
    await saveBrand(values);
    if (roles) await updateMe({ roles });
  }

  if (brandQuery.data === undefined) return <PendingScreen title={title} query={brandQuery} />;

  return (
    <EditFormScreen
      title={title}
      header={
        roles && (
          <SummaryCard
            icon="storefront-outline"
            title={t('profile.brand.introTitle')}
            message={t('profile.brand.introMessage')}
          />
        )
      }
      initialValues={getBrandValues(brandQuery.data)}
      schema={brandSchema}
      onSave={saveBrandAndRoles}
    >
      <BrandFields />
    </EditFormScreen>
  );
}
