import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create, useStore } from 'zustand';
import { liveToasts } from './toasts';

export const TOAST_MIN_HEIGHT = 50;

const useLayout = create(() => ({ toastHeight: TOAST_MIN_HEIGHT, bars: [] as { height: number }[] }));

export function measureToast(event: LayoutChangeEvent): void {
  useLayout.setState({ toastHeight: Math.max(TOAST_MIN_HEIGHT, event.nativeEvent.layout.height) });
}

/** Zero while there is no toast. */
export function useToastHeight(): number {
  const showing = useStore(liveToasts, (toasts) => toasts.length > 0);
  return useLayout(({ toastHeight }) => (showing ? toastHeight : 0));
}

/** The height of whatever is pinned to the foot of the screen in front. */
export const usePinnedHeight = (): number =>
  useLayout(({ bars }) => Math.max(0, ...bars.map((bar) => bar.height)));

/** Keeps toasts above the view that takes the returned `onLayout`, while its screen is in front. */
export function useToastClearance(active: boolean): (event: LayoutChangeEvent) => void {
  const navigation = use(NavigationContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!active) return;
    const bar = { height };
    const add = () => useLayout.setState(({ bars }) => ({ bars: [...bars, bar] }));
    const remove = () => useLayout.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
    if (navigation?.isFocused() !== false) add();
    const stops = [navigation?.addListener('focus', add), navigation?.addListener('blur', remove), remove];
    return () => stops.forEach((stop) => stop?.());
  }, [active, height, navigation]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
