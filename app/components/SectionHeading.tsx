import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../theme/metrics';
import { Text } from './Text';

interface Props {
  title: string;
  trailing?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, trailing, style }: Props) {
  return (
    <View style={[styles.heading, style]}>
      <Text role="heading" aria-level={2} variant="small" weight="medium" tone="muted" style={styles.title}>
        {title}
      </Text>
      {trailing ? (
        <Text variant="small" weight="medium" tone="muted">
          {trailing}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.md, paddingTop: space.lg, paddingBottom: space.sm },
  title: { flex: 1 },
});
