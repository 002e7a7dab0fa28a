import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { defineStyles, radii, spacing, useStyles } from '@/themes';
import type { ToastTone } from '@/utils/toast';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

const toastConfig = {
  success: (params) => <ToastCard {...params} tone="success" icon="check" />,
  error: (params) => <ToastCard {...params} tone="error" icon="alert-circle-outline" />,
  primary: (params) => <ToastCard {...params} tone="primary" icon="bell-outline" />,
} satisfies Record<ToastTone, ToastConfig[string]>;

/** Displays what `showToast` sends. Render it once, after everything that it must cover. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

interface ToastCardProps extends ToastConfigParams<{ icon?: IconName }> {
  tone: ToastTone;
  icon: IconName;
}

function ToastCard({
  text1,
  text2,
  isVisible,
  onPress,
  props,
  tone,
  icon,
}: ToastCardProps): ReactElement {
  const styles = useStyles(createStyles);

  // A dismissed toast stays mounted off screen, where a screen reader could still reach it.
  return (
    <Touchable role="status" aria-hidden={!isVisible} onPress={onPress} style={styles.card}>
      <IconCircle icon={props.icon ?? icon} tone={tone} size={32} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{text1}</Text>
        {text2 ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {text2}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, isDark }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '90%',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.metricsCard,
    // A shadow does not separate a card from the dark palette's background.
    backgroundColor: isDark ? colors.outline : colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  texts: { flexShrink: 1 },
}));
