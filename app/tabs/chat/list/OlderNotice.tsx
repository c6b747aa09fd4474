import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useIsOnline } from '../../../data/stores';
import { space } from '../../../theme/metrics';

/** Floats over the list, since a header that came and went would shift the rows. */
export function OlderNotice() {
  return useIsOnline() ? (
    <Chip label="Loading older messages…" style={styles.notice} />
  ) : (
    <Chip variant="warning" label="Older messages need a connection" style={styles.notice} />
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: space.sm, alignSelf: 'center', pointerEvents: 'none' },
});
