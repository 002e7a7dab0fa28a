import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/themes';

import { ContentPanel } from './ContentPanel';
import { ContentPanelEnd } from './ContentPanelEnd';
import { ScreenFrame, type ScreenProps } from './ScreenFrame';

interface FormScreenProps extends ScreenProps {
  children: ReactNode;
}

/** A screen that keeps the focused field and its footer above the keyboard. */
export function FormScreen({ children, ...screenProps }: FormScreenProps): ReactElement {
  return (
    <ScreenFrame {...screenProps}>
      {(scrollingHeader, footerHeight) => (
        <KeyboardAwareScrollView
          // Leaves room for the footer and for the message under the focused field.
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {scrollingHeader}
          <ContentPanel>{children}</ContentPanel>
          <ContentPanelEnd hasFooter={Boolean(screenProps.footer)} />
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
