import { leadingOptions, type Mark, type Message, type Poll, tallyVotes } from '@wayhuddle/domain';
import { StyleSheet, View } from 'react-native';
import { AvatarRow } from '../../../components/AvatarRow';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { lightHaptic } from '../../../components/haptics';
import { ProgressBar } from '../../../components/ProgressBar';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { attempt } from '../../../data/attempt';
import { toggleVote } from '../../../data/marks';
import { countOf } from '../../../locale/words';
import { space, THUMB_SIZE } from '../../../theme/metrics';
import { useChat } from '../ChatContext';

interface Props {
  message: Message;
  poll: Poll;
  marks: readonly Mark[];
  onLongPress: () => void;
}

export function PollOptions({ message: { id, pollClosed }, poll, marks, onLongPress }: Props) {
  const { tripId, userId, people, openSheet } = useChat();
  const votes = tallyVotes(poll, marks);
  const leaders = leadingOptions(votes);
  const voters = marks.filter(({ choices }) => choices.length > 0).length;
  const rule = pollClosed ? 'Poll closed' : poll.multiple ? 'Choose one or more' : 'Choose one';

  function vote(option: number) {
    lightHaptic();
    attempt(toggleVote(tripId, id, poll, option));
  }

  return (
    <>
      <Text variant="caption" tone="muted">
        {rule} · {voters > 0 ? `${voters} voted` : 'no votes'}
      </Text>
      {votes.map(({ label, userIds }, option) => {
        const isChosen = userIds.includes(userId);
        const summary = `${label}, ${countOf(userIds.length, 'vote')}`;
        const result = (
          <View aria-hidden style={styles.result}>
            <View style={styles.line}>
              <Text weight={leaders.includes(label) ? 'medium' : undefined} style={styles.label}>
                {label}
              </Text>
              <AvatarRow people={userIds.map(people.get)} max={3} size={18} />
              <Text variant="small" tone="muted">
                {userIds.length}
              </Text>
            </View>
            <ProgressBar label={label} value={userIds.length} total={voters} />
          </View>
        );
        return pollClosed ? (
          <View key={`${id} ${option}`} accessible role="img" aria-label={summary} style={styles.option}>
            {result}
          </View>
        ) : (
          <Tappable
            key={`${id} ${option}`}
            role={poll.multiple ? 'checkbox' : 'radio'}
            aria-label={summary}
            aria-checked={isChosen}
            onPress={() => vote(option)}
            onLongPress={onLongPress}
            style={styles.option}
          >
            <CheckMark checked={isChosen} round={!poll.multiple} />
            {result}
          </Tappable>
        );
      })}
      {voters > 0 && (
        <View style={styles.actions}>
          <Button small variant="secondary" label="See votes" onPress={() => openSheet('votes', id)} />
          <Button
            small
            variant={pollClosed ? 'main' : 'secondary'}
            label="Add to plan"
            onPress={() => openSheet('plan', id)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: THUMB_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  result: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
