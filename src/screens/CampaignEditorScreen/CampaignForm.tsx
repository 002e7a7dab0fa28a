import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { Campaign } from '@/api/types';
import { Banner } from '@/components/Banner';
import type { BrandIdentity } from '@/components/CampaignHeading';
import { CampaignStatusBadge } from '@/components/CampaignStatusBadge';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { showToast } from '@/utils/toast';

import { CampaignPreview } from './CampaignPreview';
import type { CampaignValues } from './campaignValues';
import { ManageRows } from './ManageRows';
import { OfferFields } from './OfferFields';
import { RuleRows } from './RuleRows';
import { SubmitButtons } from './SubmitButtons';
import { type SubmitAction, useCampaignForm } from './useCampaignForm';

interface CampaignFormProps {
  title: string;
  brand: BrandIdentity;
  initialValues: CampaignValues;
  campaign?: Campaign;
}

export function CampaignForm({
  title,
  brand,
  initialValues,
  campaign,
}: CampaignFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, pendingAction, publishError, submitForm } = useCampaignForm(
    initialValues,
    campaign,
  );
  const status = campaign?.status ?? 'draft';
  const wasPublished = Boolean(campaign?.publishedAt);

  const submitOrShowErrors = async (action: SubmitAction): Promise<void> => {
    Keyboard.dismiss();
    const [errors] = await Promise.all([form.validateForm(), submitForm(action)]);
    if (Object.keys(errors).length > 0) showToast({ message: t('editor.invalid'), tone: 'error' });
  };

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={title}
        actions={<CampaignStatusBadge status={status} />}
        header={<CampaignPreview brand={brand} values={form.values} />}
        footer={
          <>
            {publishError ? (
              <Banner
                tone="error"
                title={t('editor.publishFailed')}
                message={getErrorMessage(publishError)}
              />
            ) : null}
            <SubmitButtons
              status={status}
              pendingAction={pendingAction}
              onSubmit={submitOrShowErrors}
            />
          </>
        }
      >
        <OfferFields isTypeLocked={wasPublished} />
        <RuleRows isCurrencyLocked={wasPublished} />
        <TextField
          name="description"
          label={t('editor.description.label')}
          placeholder={t('editor.description.placeholder')}
          multiline
        />
        <TextField
          name="terms"
          label={t('editor.terms.label')}
          placeholder={t('editor.terms.placeholder')}
          multiline
        />
        {campaign ? <ManageRows campaign={campaign} /> : null}
      </FormScreen>
      <UnsavedChangesGuard hasChanges={form.dirty} />
    </FormikProvider>
  );
}
