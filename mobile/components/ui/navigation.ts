import type { NativeStackNavigationOptions } from 'expo-router';
import { colors, radii, typography } from '@/constants/theme';

export const stackOptions = {
  headerStyle: { backgroundColor: colors.bar },
  headerTitleStyle: { ...typography.header, color: colors.text },
  headerTitleAlign: 'center',
  headerTintColor: colors.accent,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  contentStyle: { backgroundColor: colors.screen },
} satisfies NativeStackNavigationOptions;

export const sheetOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetGrabberVisible: true,
  sheetAllowedDetents: [0.6, 1],
  sheetCornerRadius: radii.sheet,
  contentStyle: { backgroundColor: colors.bar },
} satisfies NativeStackNavigationOptions;
