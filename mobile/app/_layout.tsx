import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { detailOptions } from '@/components/details/Sheet';
import { DistractionLock } from '@/components/drive/DistractionLock';
import { colors } from '@/constants/theme';
import { useDrive } from '@/lib/drive/driveStore';
import { startDriveLoop } from '@/lib/drive/loop';
import '@/lib/i18n';
import { queryClient } from '@/lib/queries';
import { useSettings, useStoresReady } from '@/lib/stores';

void SplashScreen.preventAutoHideAsync();

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    card: colors.bar,
    text: colors.text,
    border: colors.hairline,
  },
};

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const ready = useStoresReady() && (fontsLoaded || fontError !== null);
  const onboarded = useSettings((settings) => settings.onboarded);
  const locked = useDrive((drive) => drive.guidance.locked);

  useEffect(startDriveLoop, []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={onboarded}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={onboarded && !locked}>
            <Stack.Screen name="crossing/[id]" options={detailOptions} />
            <Stack.Screen name="alert/[id]" options={detailOptions} />
            <Stack.Screen name="car-park/[id]" options={detailOptions} />
          </Stack.Protected>
          <Stack.Protected guard={!onboarded}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Screen name="car" />
        </Stack>
        <DistractionLock />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
