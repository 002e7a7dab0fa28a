import { NavigationContext } from '@react-navigation/native';
import { FormikContext } from 'formik';
import {
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { durations } from '@/themes';

import { RegisterSheetContext } from './SheetProvider';
import { SheetView, type SheetViewProps } from './SheetView';

export type BottomSheetProps = Omit<SheetViewProps, 'sheetId'>;

/** A modal sheet. Its content mounts anew each time that `isOpen` becomes true. */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isOpen, onClose, isDismissible = true } = props;
  const sheetId = useId();
  const registerSheet = use(RegisterSheetContext);
  const navigation = use(NavigationContext);
  const formik = use(FormikContext);
  const presentation = usePresentation(props);
  const closeSheet = useEffectEvent(onClose);
  const dismissSheet = useEffectEvent(() => {
    if (isDismissible) onClose();
  });

  // The screen's keyboard would cover the sheet. A layout effect runs before the portal's content
  // mounts, so a field with autoFocus in the sheet keeps its focus.
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return undefined;

    const unregisterSheet = registerSheet?.(sheetId);
    const removeBlurListener = navigation?.addListener('blur', () => closeSheet());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet();
      return true;
    });

    return (): void => {
      unregisterSheet?.();
      removeBlurListener?.();
      backSubscription.remove();
    };
  }, [isOpen, navigation, registerSheet, sheetId]);

  if (!presentation) return null;

  // A portal's content renders outside this tree, so it is given the screen's contexts again.
  return (
    <Portal key={presentation.key}>
      <NavigationContext value={navigation}>
        <FormikContext value={formik}>
          <SheetView {...presentation.props} sheetId={sheetId} isOpen={isOpen} />
        </FormikContext>
      </NavigationContext>
    </Portal>
  );
}

interface Presentation {
  key: number;
  props: BottomSheetProps;
}

/** Keeps the last open props during the closing animation, and gives each opening its own key. */
function usePresentation(props: BottomSheetProps): Presentation | null {
  const { isOpen } = props;
  const [presentation, setPresentation] = useState<Presentation | null>(null);
  const [wasOpen, setWasOpen] = useState(false);

  if (isOpen !== wasOpen) setWasOpen(isOpen);
  if (isOpen && presentation?.props !== props) {
    const previousKey = presentation?.key ?? 0;
    setPresentation({ key: wasOpen ? previousKey : previousKey + 1, props });
  }

  const isClosing = !isOpen && presentation !== null;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(() => setPresentation(null), durations.long);
    return (): void => clearTimeout(timeout);
  }, [isClosing]);

  return presentation;
}
