import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { Banner } from './Banner';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SurfaceContext } from './SurfaceContext';
import { SurfaceFade } from './SurfaceFade';
import { HEADER_FONT_SCALE, MaxFontScaleContext } from './Text';

/** The props that `ListScreen`, `ScrollScreen` and `FormScreen` share. */
export interface ScreenProps extends ScreenHeaderProps {
  /** Content on the gradient, between the title and the panel. */
  header?: ReactNode;
  /** Actions fixed to the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends ScreenProps {
  /** Renders the scroll view, which starts with `scrollingHeader`. */
  children: (scrollingHeader: ReactElement, footerHeight: number) => ReactElement;
}

/**
 * Everything around a screen's scroll view. A pushed screen keeps its Back button in view; a tab
 * or root screen has a large title that scrolls with the content.
 */
export function ScreenFrame({
  header,
  footer,
  onBack,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const navigation = use(NavigationContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerSize, handleFooterLayout] = useLayoutSize();

  // Read once, since canGoBack() changes as other screens are pushed and popped.
  const [isPushed] = useState(() => tabBarHeight === undefined && navigation?.canGoBack());
  const goBack = onBack ?? (isPushed ? navigation?.goBack : undefined);
  const bottomInset = tabBarHeight ?? insets.bottom;

  const scrollingHeader = (
    <View style={[styles.scrollingHeader, goBack && !header && styles.emptyHeader]}>
      {goBack ? null : <ScreenHeader {...headerProps} />}
      {header}
    </View>
  );

  return (
    <ScreenBackground>
      <View style={[styles.fixedHeader, { paddingTop: insets.top + spacing.sm }]}>
        {isOnline ? null : (
          <MaxFontScaleContext value={HEADER_FONT_SCALE}>
            <Banner tone="warning" icon="cloud-off-outline" message={t('components.offline')} />
          </MaxFontScaleContext>
        )}
        {goBack ? <ScreenHeader {...headerProps} onBack={goBack} /> : null}
      </View>
      <View style={styles.viewport}>
        {children(scrollingHeader, footer ? (footerSize?.height ?? 0) : 0)}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <SurfaceFade />
          <View
            onLayout={handleFooterLayout}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            <SurfaceContext value="panel">{footer}</SurfaceContext>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenBackground>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  fixedHeader: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  // Keeps the panel's corners round once it has scrolled up to the fixed header.
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  scrollingHeader: {
    gap: spacing.card,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  emptyHeader: { paddingBottom: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.surface,
  },
}));
