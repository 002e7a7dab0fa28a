import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateMeMutation } from '@/api/account';
import { useCurrentUser } from '@/auth';
import { EditFormScreen } from '@/components/EditFormScreen';
import { ProfileFields } from '@/components/ProfileFields';
import { createProfileSchema, getProfileValues } from '@/utils/profileForm';
import { FieldFrame } from '@/components/FieldFrame';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/themes';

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
      <FieldFrame label={t('profile.email')} isDisabled>
        <Text selectable style={styles.email}>
          {user.email}
        </Text>
        <Icon name="lock-outline" size={20} color="onSurfaceVariant" />
      </FieldFrame>
    </EditFormScreen>
  );
}

const styles = StyleSheet.create({
  email: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
});
