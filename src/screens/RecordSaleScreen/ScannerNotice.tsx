import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { MetricsSurface } from '@/components/MetricsSurface';
import { Text } from '@/components/Text';
import { spacing } from '@/themes';

interface ScannerNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  action: ButtonProps;
}

/** Takes the viewfinder's place while the camera is off. */
export function ScannerNotice({ icon, title, message, action }: ScannerNoticeProps): ReactElement {
  return (
    <MetricsSurface style={styles.notice}>
      <Icon name={icon} size={40} color="onMetricsCard" />
      <View accessible aria-live="polite">
        <Text variant="section" color="onMetricsCard" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onMetricsCardVariant" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <Button {...action} variant="secondary" size="compact" />
    </MetricsSurface>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
});
