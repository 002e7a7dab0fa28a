import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';

import { showFormError } from '@/api/errorMessages';
import { showToast } from '@/utils/toast';

import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface EditFormScreenProps<Values> {
  title: string;
  header?: ReactNode;
  initialValues: Values;
  schema: Schema<Values>;
  /** Receives the values as `schema` casts them. */
  onSave: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** A form with one Save button, which goes back on success and keeps the input on failure. */
export function EditFormScreen<Values extends FormikValues>({
  initialValues,
  schema,
  onSave,
  ...screenProps
}: EditFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, helpers) => {
      try {
        await onSave(schema.cast(values));
        helpers.resetForm({ values, isSubmitting: true });
        showToast({ message: t('common.saved') });
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        showFormError(error, values, helpers);
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <FormScreen
        {...screenProps}
        footer={
          <Button
            label={t('common.save')}
            requiresConnection
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
      <UnsavedChangesGuard hasChanges={form.dirty} />
    </FormikProvider>
  );
}
