import { useFormikContext } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/TextField';

import type { CampaignValues } from './campaignValues';
import { CommissionField } from './CommissionField';

/** The three fields that are enough to publish. */
export function OfferFields({ isTypeLocked }: { isTypeLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { acceptsLinkCodes } = useFormikContext<CampaignValues>().values;
  const destinationRef = useRef<TextInput>(null);
  const commissionRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        name="title"
        label={t('editor.title.label')}
        placeholder={t('editor.title.placeholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => destinationRef.current?.focus()}
      />
      <TextField
        ref={destinationRef}
        name="destinationUrl"
        label={t('editor.destination.label')}
        placeholder={t('editor.destination.placeholder')}
        hint={acceptsLinkCodes ? t('editor.destination.optionalHint') : undefined}
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => commissionRef.current?.focus()}
      />
      <CommissionField inputRef={commissionRef} isTypeLocked={isTypeLocked} />
    </>
  );
}
