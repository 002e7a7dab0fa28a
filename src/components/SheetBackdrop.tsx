import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/themes';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  /** When this is false, a tap only dismisses the keyboard. */
  closesOnPress: boolean;
}

/** Hidden from screen readers, which have the sheet's Close button. */
export function SheetBackdrop({
  closesOnPress,
  style,
  ...backdropProps
}: SheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Pressable aria-hidden tabIndex={-1} onPress={Keyboard.dismiss} style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...backdropProps}
        accessibilityLabel={t('common.close')}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={closesOnPress ? 'close' : 'none'}
        style={[style, { backgroundColor: colors.scrim }]}
      />
    </Pressable>
  );
}
