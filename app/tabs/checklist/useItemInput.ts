import { checklistItemSchema, type ChecklistSection, finishedLines, readItemLines } from '@wayhuddle/domain';
import { useStore } from 'zustand';
import { showToast } from '../../components/overlays/toasts';
import { attempt } from '../../data/attempt';
import { addItems, setItemsDeleted } from '../../data/checklist';
import { describeError } from '../../data/errors';
import { setTripPrefs, tripPrefs, useTripPref } from '../../data/tripPrefs';
import { countOf } from '../../locale/words';
import type { Adding } from './useAdding';

export interface ItemInputProps {
  tripId: string;
  section: ChecklistSection;
  adding: Adding;
  /** Who the new items are for. */
  assigneeId: string | null;
}

const faultOf = (line: string) => checklistItemSchema.shape.text.safeParse(line).error?.issues[0]?.message;

/** Adds what is typed or pasted. Whatever cannot be added stays in the field, with the reason. */
export function useItemInput({ tripId, section, adding, assigneeId }: ItemInputProps) {
  const { error, isTyping } = useStore(adding);
  const draft = useTripPref(tripId, 'checklistDraft');

  const typed = () => tripPrefs(tripId).checklistDraft;

  function keep(checklistDraft: string, reason: string | null = null) {
    setTripPrefs(tripId, { checklistDraft });
    adding.setState({ error: reason });
  }

  function offerUndo(ids: string[]) {
    if (ids.length < 2) return;
    showToast({
      message: `Added ${countOf(ids.length, 'item')}`,
      actionLabel: 'Undo',
      onAction: () => attempt(setItemsDeleted(tripId, ids, true)),
    });
  }

  function add(text: string) {
    const lines = readItemLines(text);
    const sound = lines.filter((line) => !faultOf(line));
    const faulty = lines.filter(faultOf);
    // Cleared before the save, since the next item may be typed before it ends.
    keep(faulty.join('\n'), faulty.map(faultOf)[0]);
    if (sound.length === 0) return;
    addItems(tripId, section, sound, assigneeId).then(offerUndo, (failure) =>
      keep([...sound, typed()].join('\n').trim(), describeError(failure)),
    );
  }

  function onChangeText(text: string) {
    const finished = finishedLines(typed(), text);
    if (finished === null) keep(text);
    else add(finished);
  }

  function onBlur() {
    const now = adding.getState();
    if (now.section?.key !== section.key) return;
    // A new section stays, so that it can be renamed and items can be dragged into it.
    const stays = typed().trim() !== '' || section.items.length === 0;
    adding.setState({ isTyping: false, section: stays ? now.section : null });
  }

  const onFocus = () => adding.setState({ isTyping: true });
  return {
    field: { value: draft, onChangeText, onFocus, onBlur },
    error,
    isTyping,
    length: readItemLines(draft).reduce((longest, line) => Math.max(longest, line.length), 0),
    submit: () => add(typed()),
  };
}
