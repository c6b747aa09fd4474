import { maxCount } from '@wayhuddle/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type Dispatch, memo, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CheckMark } from '../../../components/CheckMark';
import { IconButton } from '../../../components/IconButton';
import { LabelledInput } from '../../../components/inputs/LabelledInput';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { nameInList, type Person } from '../../../data/people';
import { space } from '../../../theme/metrics';
import type { SplitDraft, SplitMode } from './splitDraft';

interface Props {
  person: Person;
  mode: SplitMode;
  weight: number;
  typedAmount: string;
  currency: string;
  /** What their part comes to, in words. */
  part: string | undefined;
  error: string | undefined;
  setDraft: Dispatch<SetStateAction<SplitDraft>>;
}

export const SharerRow = memo(function SharerRow({ person, mode, weight, part, setDraft, ...exact }: Props) {
  const { id, name, hue } = person;
  if (mode === 'exact') {
    return (
      <LabelledInput
        label={nameInList(person)}
        value={exact.typedAmount}
        onChangeText={(text) =>
          setDraft((draft) => ({ ...draft, typedAmounts: { ...draft.typedAmounts, [id]: text } }))
        }
        inputMode="decimal"
        placeholder="0"
        suffix={exact.currency}
        hint={part}
        error={exact.error}
        style={styles.exact}
      />
    );
  }

  const setWeight = (next: number) =>
    setDraft((draft) => ({ ...draft, weights: { ...draft.weights, [id]: next } }));
  const row = {
    title: nameInList(person),
    detail: weight > 0 ? (part ?? 'Sharing') : 'Not sharing',
    leading: <Avatar name={name} hue={hue} size={32} />,
    testID: 'sharer',
  };
  return mode === 'equal' ? (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={weight > 0}
      trailing={<CheckMark checked={weight > 0} />}
      onPress={() => setWeight(weight > 0 ? 0 : 1)}
    />
  ) : (
    <ListRow
      {...row}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            iconSize={20}
            label={`One share less for ${name}`}
            disabled={weight === 0}
            onPress={() => setWeight(weight - 1)}
          />
          <Text aria-live="polite" weight="bold" align="center" style={styles.count}>
            {weight}
          </Text>
          <IconButton
            icon={Plus}
            iconSize={20}
            label={`One share more for ${name}`}
            disabled={weight === maxCount.shares}
            onPress={() => setWeight(weight + 1)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  exact: { paddingHorizontal: space.lg, paddingVertical: 6 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  count: { minWidth: space.xl },
});
