import GorhomBottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { defineStyles, durations, radii, sizes, spacing, useStyles } from '@/themes';

import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';
import { TopSheetIdContext } from './SheetProvider';
import { SheetTypingContext } from './SheetTypingContext';
import { SurfaceContext } from './SurfaceContext';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durations.long, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetViewProps {
  sheetId: string;
  isOpen: boolean;
  /** Called for a swipe down, a tap on the backdrop, Close and Android Back. */
  onClose: () => void;
  /** While this is false, the user cannot close the sheet. */
  isDismissible?: boolean;
  title: string;
  subtitle?: string;
  /** `content` fits the sheet to its children. `full` is for children that scroll by themselves. */
  height?: 'content' | 'full';
  children?: ReactNode;
}

/** The visible part of `BottomSheet`. */
export function SheetView({
  sheetId,
  isOpen,
  onClose,
  isDismissible = true,
  title,
  subtitle,
  height = 'content',
  children,
}: SheetViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const isTopSheet = use(TopSheetIdContext) === sheetId;
  const topInset = insets.top + spacing.xxl;
  const [hasTypedText, setHasTypedText] = useState(false);
  const reportTyping = useCallback(() => setHasTypedText(true), []);
  // A swipe or a tap outside is usually meant for the keyboard, and must not discard typed text.
  const closesOnGesture = isDismissible && !hasTypedText;

  useAnnouncement(title);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} closesOnPress={closesOnGesture} />
    ),
    [closesOnGesture],
  );

  const content = (
    <SurfaceContext value="panel">
      <View style={styles.header}>
        <Text variant="section" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {subtitle}
          </Text>
        ) : null}
        <View style={styles.closeButton}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.close')}
            isDisabled={!isDismissible}
            onPress={onClose}
          />
        </View>
      </View>
      <SheetTypingContext value={reportTyping}>{children}</SheetTypingContext>
    </SurfaceContext>
  );

  return (
    <View
      role="dialog"
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={isDismissible ? onClose : undefined}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <GorhomBottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its children on iOS.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole="none"
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableBlurKeyboardOnGesture
        enableDynamicSizing={height === 'content'}
        enablePanDownToClose={closesOnGesture}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={windowHeight - topInset}
        snapPoints={height === 'full' ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={topInset}
        onClose={isOpen ? onClose : undefined}
      >
        {height === 'full' ? (
          <View style={[styles.content, styles.fullHeight]}>{content}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {content}
            </View>
          </BottomSheetScrollView>
        )}
      </GorhomBottomSheet>
    </View>
  );
}

// The library's own background and handle announce themselves in English only.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = defineStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.outline}`,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  fullHeight: { flex: 1 },
  header: { gap: 2, minHeight: sizes.touchTarget, paddingTop: spacing.md },
  title: { marginHorizontal: spacing.xxxl },
  closeButton: { position: 'absolute', top: 2, right: -spacing.sm },
}));
