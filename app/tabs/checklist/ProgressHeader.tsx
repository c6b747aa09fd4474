import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';
import type { Checklist } from './useChecklist';

type Props = Pick<Checklist, 'progress' | 'isMineOnly' | 'setMineOnly'>;

function summary(done: number, total: number, isMineOnly: boolean): string {
  if (total === 0) return isMineOnly ? 'Nothing for you yet' : 'Nothing to pack yet';
  if (done === total) return isMineOnly ? 'You are all packed' : 'All packed';
  return `${total - done} left ${isMineOnly ? 'for you' : 'to pack'}`;
}

export function ProgressHeader({ progress: { done, total }, isMineOnly, setMineOnly }: Props) {
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.words}>
          <Text
            weight="medium"
            tone={total > 0 && done === total ? 'success' : 'text'}
            style={styles.summary}
          >
            {summary(done, total, isMineOnly)}
          </Text>
          <Text weight="bold" testID="checklist-progress">
            {done}/{total}
          </Text>
        </View>
        <ProgressBar label="Packed" value={done} total={total} />
      </Card>
      <View role="radiogroup" aria-label="Items to show" style={styles.filter}>
        <Pill label="All" selected={!isMineOnly} onPress={() => setMineOnly(false)} />
        <Pill label="Mine" selected={isMineOnly} onPress={() => setMineOnly(true)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginTop: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  words: { flexDirection: 'row', gap: space.md },
  summary: { flex: 1 },
  filter: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
});
