import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** A browser hides a covered screen with `display: none`, under which a list would mount every one of its rows. */
export function CoveredScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web') return children;
  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}
