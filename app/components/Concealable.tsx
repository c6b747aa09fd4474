import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its parent, and keeps that size while concealed: a list with no size would mount every one of its rows. */
export function Concealable({ isConcealed, style, ...props }: ViewProps & { isConcealed: boolean }) {
  return (
    <View
      {...props}
      aria-hidden={isConcealed}
      collapsable={false}
      style={[StyleSheet.absoluteFill, style, isConcealed && styles.concealed]}
    />
  );
}

const styles = StyleSheet.create({
  concealed: Platform.select({
    web: { contentVisibility: 'hidden', zIndex: -1 },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
