import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStyles, radii, sizes, spacing, useStyles } from '@/themes';

interface RoleCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RoleCard({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: RoleCardProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconCircle icon={icon} size={sizes.logo} />
      <View style={styles.texts}>
        <Text variant="section">{title}</Text>
        <Text color="onSurfaceVariant">{description}</Text>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
