import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/themes';

import { ScreenBackground } from './ScreenBackground';

/** Centres `children` on a screen that replaces the navigator, and hides the splash screen. */
export function MessageScreen({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScreenBackground>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </SafeAreaView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen },
});
