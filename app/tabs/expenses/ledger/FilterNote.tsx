import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/metrics';
import { categories } from '../categories';
import type { LedgerFilter } from './useLedger';

export function FilterNote({ filter, onClear }: { filter: NonNullable<LedgerFilter>; onClear: () => void }) {
  return (
    <View style={styles.note}>
      <Text role="status" variant="small" tone="muted" style={styles.words}>
        Showing only {filter === 'needsRate' ? 'what needs a rate' : categories[filter].label}
      </Text>
      <Button small variant="secondary" label="Show all" onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', marginTop: space.sm, marginBottom: -space.sm },
  words: { flex: 1 },
});
