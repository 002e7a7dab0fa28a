import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import { useCurrentUser } from '@/auth';
import { EditFormScreen } from '@/components/EditFormScreen';
import { Input } from '@/components/Input';
import { ProfileFields } from '@/components/ProfileFields';
import { createProfileSchema, getProfileValues } from '@/utils/profileForm';

const profileSchema = createProfileSchema();

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutateAsync: updateMe } = useUpdateMeMutation();

  return (
    <EditFormScreen
      title={t('profile.editProfile')}
      initialValues={getProfileValues(user)}
      schema={profileSchema}
      onSave={updateMe}
    >
      <ProfileFields />
      <Input label={t('profile.email')} value={user.email} editable={false} icon="lock-outline" />
    </EditFormScreen>
  );
}
