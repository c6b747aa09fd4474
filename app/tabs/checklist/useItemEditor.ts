import { zodResolver } from '@hookform/resolvers/zod';
import {
  asOneLine,
  checklistItemSchema,
  checklistSections,
  DEFAULT_SECTION,
  sectionKey,
  spotsAtEnd,
} from '@wayhuddle/domain';
import { useMemo } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLeaveGuard } from '../../components/hooks/useLeaveGuard';
import { blankItem } from '../../data/checklist';
import { deleteWithUndo } from '../../data/deletion';
import { useRecordEditor } from '../../data/useRecordEditor';
import { useRecords } from '../../data/views';
import type { EditorParams } from '../../navigation/routes';
import { useAction } from '../../parts/useAction';
import { assignmentOf, choiceOf } from './assignees';

const formSchema = checklistItemSchema
  .pick({ text: true, section: true, ticks: true })
  .extend({ assignee: z.string() });

type ItemForm = z.infer<typeof formSchema>;
export type ItemControl = Control<ItemForm>;

export function useItemEditor(params: EditorParams<'checklist'>) {
  const { tripId, draft } = params;
  const editor = useRecordEditor('checklist', params);
  const { opened } = editor;
  const { records } = useRecords('checklist', tripId);
  const sections = useMemo(() => checklistSections(records), [records]);

  const start = { ...blankItem, section: DEFAULT_SECTION, ...editor.startingValues };
  const { control, handleSubmit } = useForm<ItemForm>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      text: start.text,
      section: start.section,
      ticks: start.ticks,
      assignee: choiceOf(start),
    },
  });
  const { guard, leave } = useLeaveGuard(control, draft !== undefined);

  async function saveItem({ text, ticks, assignee, section: chosen }: ItemForm) {
    const staysPut = opened && sectionKey(opened.section) === sectionKey(chosen);
    const { section, position } = staysPut ? opened : spotsAtEnd(sections)(chosen);
    const { checked, sourceMessageId } = start;
    await editor.save({
      text: asOneLine(text),
      ticks,
      section,
      position,
      checked,
      sourceMessageId,
      ...assignmentOf(assignee),
    });
    leave();
  }

  const save = useAction(() => handleSubmit(saveItem)());
  const remove = useAction(async () => {
    if (opened) await deleteWithUndo('checklist', tripId, opened.id, opened.text);
    leave();
  });
  return { control, guard, editor, start, sections, save, remove };
}
