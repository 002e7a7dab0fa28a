import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBackground } from '@/components/ScreenBackground';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/themes';

import { SignInForm } from './SignInForm';
import { WelcomeIllustration } from './WelcomeIllustration';

/** Under this window height, the illustration would push the form off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 740;
/** Keeps the field's error and the submit button above the keyboard. */
const KEYBOARD_OFFSET = sizes.field + sizes.button + spacing.xxl;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();

  return (
    <ScreenBackground>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Text variant="figureSmall" allowFontScaling={false} style={styles.wordmark}>
          vouchmint
        </Text>
        <View style={styles.introduction}>
          {height / fontScale >= MIN_ILLUSTRATED_HEIGHT ? <WelcomeIllustration /> : null}
          <StepHeading title={t('welcome.title')} message={t('welcome.subtitle')} />
        </View>
        <SignInForm />
      </KeyboardAwareScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxl, padding: spacing.screen },
  wordmark: { fontSize: 24, lineHeight: 32, letterSpacing: -0.8 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxxl + spacing.sm },
});
