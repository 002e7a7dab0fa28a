import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCampaignMutation, useUpdateCampaignMutation } from '@/api/campaigns';
import { showFormError } from '@/api/errorMessages';
import type { Campaign } from '@/api/types';
import { usePublishCampaign } from '@/hooks/usePublishCampaign';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/utils/toast';

import { campaignSchema } from './campaignSchema';
import { buildCreateRequest, buildUpdateRequest, type CampaignValues } from './campaignValues';

export type SubmitAction = 'save' | 'publish';

export interface CampaignFormState {
  form: FormikProps<CampaignValues>;
  /** The action of the submission in progress. */
  pendingAction: SubmitAction | undefined;
  /** Set when the last submission saved the campaign and then failed to publish it. */
  publishError: unknown;
  submitForm: (action: SubmitAction) => Promise<void>;
}

export function useCampaignForm(
  initialValues: CampaignValues,
  existingCampaign?: Campaign,
): CampaignFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'CampaignEditor'>['navigation']>();
  const createMutation = useCreateCampaignMutation();
  const updateMutation = useUpdateCampaignMutation();
  const { publishCampaign } = usePublishCampaign();
  const [action, setAction] = useState<SubmitAction>('save');
  const [publishError, setPublishError] = useState<unknown>();
  // A failed create may have been stored, so every attempt has the same idempotency key.
  const [requestId] = useState(randomUUID);

  // After a create, later submissions update that draft instead of creating another.
  const campaign = existingCampaign ?? createMutation.data;

  const form: FormikProps<CampaignValues> = useFormik({
    initialValues,
    validationSchema: campaignSchema,
    onSubmit: async (values, helpers) => {
      let savedCampaign: Campaign;
      try {
        savedCampaign = await saveCampaign(values);
      } catch (error) {
        showFormError(error, values, helpers);
        return;
      }
      helpers.resetForm({ values, isSubmitting: true });

      if (action === 'save') {
        showToast({
          message: t(savedCampaign.status === 'draft' ? 'editor.draftSaved' : 'common.saved'),
        });
        leaveEditor();
      } else {
        await publishAndLeave(savedCampaign).catch(setPublishError);
      }
    },
  });

  function saveCampaign(values: CampaignValues): Promise<Campaign> {
    if (!campaign) return createMutation.mutateAsync({ ...buildCreateRequest(values), requestId });

    // A failed update may have been stored, so the server's values are unknown after one.
    const fields = updateMutation.isError
      ? buildCreateRequest(values)
      : buildUpdateRequest(values, form.initialValues);
    return updateMutation.mutateAsync({ id: campaign.id, ...fields });
  }

  async function publishAndLeave({ id, status }: Campaign): Promise<void> {
    // The campaign is already active when an earlier attempt succeeded and its response was lost.
    if (status !== 'active') await publishCampaign(id);
    // popTo returns to the dashboard if that opened the editor, and replaces the editor otherwise.
    if (navigation.isFocused()) navigation.popTo('CampaignDashboard', { campaignId: id });
  }

  function leaveEditor(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm(nextAction: SubmitAction): Promise<void> {
    setAction(nextAction);
    setPublishError(undefined);
    return form.submitForm();
  }

  return {
    form,
    pendingAction: form.isSubmitting ? action : undefined,
    publishError,
    submitForm,
  };
}
