import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/inputs/ErrorText';
import { Text } from '../../components/Text';
import { useAction } from '../../parts/useAction';
import { space } from '../../theme/metrics';

interface Answer {
  label: string;
  action: () => unknown;
}

interface Props {
  title: string;
  message: string;
  yes: Answer;
  no: Answer;
}

/** A question that waits in a list, so that it interrupts nothing. */
export function QuestionCard({ title, message, yes, no }: Props) {
  const { run, error } = useAction(({ action }: Answer) => action());
  return (
    <Card padded style={styles.card}>
      <Text role="heading" aria-level={2} weight="bold">
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      <ErrorText message={error} />
      <View style={styles.answers}>
        <Button small label={yes.label} onPress={() => run(yes)} />
        <Button small variant="secondary" label={no.label} onPress={() => run(no)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, gap: space.xs, paddingBottom: space.md },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
