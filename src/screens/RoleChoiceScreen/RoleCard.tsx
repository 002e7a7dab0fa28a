import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStyles, radii, spacing, useStyles } from '@/themes';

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
      <View style={styles.header}>
        <IconCircle icon={icon} />
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      </View>
      <Text color="onSurfaceVariant">{description}</Text>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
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
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
