import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<((sheetId: string) => () => void) | null>(null);

/** The id of the open sheet that covers all others. */
export const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);

  const registerSheet = useCallback((sheetId: string) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return (): void => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={openSheetIds.at(-1)}>
        <Portal.Host>
          <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
