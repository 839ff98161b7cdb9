import Ionicons from '@expo/vector-icons/Ionicons';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useServices } from '@/contexts/services-context';
import { useStorageStatusStore } from '@/store/storage-status-store';
import { ensureStoresLoaded } from '@/sync/store-loading';

const FONTS = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  JetBrainsMono_400Regular,
  ...Ionicons.font,
};

/** Hides the splash screen once the fonts and the stores have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const loadState = useStorageStatusStore((state) => state.loadState);
  const [hasFonts, fontError] = useFonts(FONTS);
  const isSettled = (hasFonts || fontError !== null) && loadState !== 'loading';

  useEffect(() => {
    if (isSettled) void hideAsync();
  }, [isSettled]);

  if (!isSettled) return null;
  if (loadState === 'loaded') return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Nightjar cannot open its storage"
      message="Nothing was deleted. Unlock the phone or free some space, then try again."
      action={{ label: 'Try again', onPress: () => void ensureStoresLoaded(services) }}
    />
  );
}
