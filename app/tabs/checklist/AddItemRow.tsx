import { type ChecklistSection, maxLength } from '@wayhuddle/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { BareInput } from '../../components/inputs/BareInput';
import { ErrorText } from '../../components/inputs/ErrorText';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';
import { LEADING_WIDTH } from './rowMetrics';
import { type Adding, startAdding } from './useAdding';
import { type ItemInputProps, useItemInput } from './useItemInput';

const COUNTER_FROM = 0.8 * maxLength.checklistText;

const positionIn = ({ items }: ChecklistSection) => (items.length > 0 ? 'last' : 'only');

export function AddItemButton({ section, adding }: { section: ChecklistSection; adding: Adding }) {
  return (
    <CardSegment position={positionIn(section)}>
      <Tappable
        feedback="fill"
        aria-label={`Add item to ${section.name}`}
        onPress={() => startAdding(adding, section)}
        style={styles.line}
      >
        <View style={styles.plus}>
          <Icon icon={Plus} />
        </View>
        <Text weight="medium">Add item</Text>
      </Tappable>
    </CardSegment>
  );
}

export function AddItemInput({ onResize, ...props }: ItemInputProps & { onResize: () => void }) {
  const input = useRef<TextInput>(null);
  const { field, error, length, isTyping, submit } = useItemInput(props);
  // A menu can ask for an input that is open already.
  useEffect(() => {
    if (isTyping) input.current?.focus();
  }, [isTyping]);

  return (
    <CardSegment position={positionIn(props.section)} onLayout={onResize}>
      <View style={styles.line}>
        <View style={styles.plus}>
          <Icon icon={Plus} tone="muted" />
        </View>
        <BareInput
          {...field}
          ref={input}
          autoFocus={isTyping}
          label={`New item in ${props.section.name}`}
          placeholder="Add an item, or paste a list"
          aria-invalid={Boolean(error)}
          // A single-line input would drop the line breaks of a pasted list.
          multiline
          submitBehavior="submit"
          enterKeyHint="enter"
          onSubmitEditing={submit}
          style={styles.input}
        />
        {length > 0 && (
          <Button
            small
            label="Add"
            onPress={() => {
              submit();
              input.current?.focus();
            }}
            style={styles.add}
          />
        )}
      </View>
      {(error !== null || length >= COUNTER_FROM) && (
        <View style={styles.notes}>
          <View style={styles.error}>
            <ErrorText message={error} />
          </View>
          {length >= COUNTER_FROM && (
            <Text variant="small" tone={length > maxLength.checklistText ? 'danger' : 'muted'}>
              {length}/{maxLength.checklistText}
            </Text>
          )}
        </View>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  plus: { width: LEADING_WIDTH, alignItems: 'center' },
  input: {
    flex: 1,
    maxHeight: 124,
    paddingHorizontal: 0,
    paddingVertical: 14,
    // A phone's input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  add: { marginHorizontal: space.sm },
  notes: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  error: { flex: 1 },
});
