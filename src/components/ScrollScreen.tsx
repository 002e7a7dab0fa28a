import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRefreshControl } from '@/hooks/useRefreshControl';

import { ContentPanel } from './ContentPanel';
import { ContentPanelEnd } from './ContentPanelEnd';
import { ScreenFrame, type ScreenProps } from './ScreenFrame';

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh; the spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** A screen of bounded content without text fields. */
export function ScrollScreen({
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame {...screenProps}>
      {(scrollingHeader) => (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {scrollingHeader}
          <ContentPanel>{children}</ContentPanel>
          <ContentPanelEnd hasFooter={Boolean(screenProps.footer)} />
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
