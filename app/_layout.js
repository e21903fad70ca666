import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import ReopenNotice from '../src/components/shell/ReopenNotice';
import ScreenFrame from '../src/components/shell/ScreenFrame';
import { useJournal } from '../src/hooks/useApp';

export { default as ErrorBoundary } from '../src/components/shell/CrashNotice';

// A screen opened by a link still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

const FORM = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };

function Framed({ children }) {
  const isReadable = useJournal((state) => state.status === 'ready');
  return <ScreenFrame>{isReadable ? children : <ReopenNotice />}</ScreenFrame>;
}

const framed = ({ children }) => <Framed>{children}</Framed>;

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={useColorScheme() === 'dark' ? DarkTheme : DefaultTheme}>
          <Stack screenOptions={{ headerShown: false }} screenLayout={framed}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="child/form" options={FORM} />
            <Stack.Screen name="memory/form" options={FORM} />
            <Stack.Screen name="milestone/form" options={FORM} />
          </Stack>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
