import { type ChecklistSection, sectionNamed } from '@wayhuddle/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { confirm } from '../../components/overlays/dialogs';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toasts';
import { attempt } from '../../data/attempt';
import { renameSection, setItemsDeleted } from '../../data/checklist';
import { countOf } from '../../locale/words';
import type { SheetsProps } from './openSheet';
import { SectionNameForm } from './SectionNameForm';
import { type Adding, startAdding } from './useAdding';

interface Props extends SheetsProps {
  sections: ChecklistSection[];
  adding: Adding;
}

/** A section's menu, and the sheets that name a section. They act on all its items, whatever the filter. */
export function SectionSheets({ tripId, sheet, setSheet, sections, adding }: Props) {
  const section = sectionNamed(sections, sheet && 'sectionName' in sheet ? sheet.sectionName : '');
  const others = sections.filter((other) => other !== section);
  const hasInput = () => adding.getState().section?.key === section.key;
  const close = () => setSheet(null);

  function start(name: string) {
    close();
    // A frame later the sheet has let go of the focus.
    requestAnimationFrame(() => startAdding(adding, sectionNamed(sections, name)));
  }

  async function rename(name: string) {
    await renameSection(tripId, section.key, name);
    if (hasInput()) adding.setState({ section: { ...sectionNamed(others, name), items: [] } });
    close();
  }

  async function askToDelete() {
    const ids = section.items.map(({ id }) => id);
    if (ids.length > 0) {
      const isSure = await confirm({
        title: `Delete “${section.name}”?`,
        message: `This deletes its ${countOf(ids.length, 'item')} for everyone in the trip.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!isSure) return;
      await setItemsDeleted(tripId, ids, true);
      const onAction = () => attempt(setItemsDeleted(tripId, ids, false));
      showToast({ message: `Deleted “${section.name}”`, actionLabel: 'Undo', onAction });
    }
    if (hasInput()) adding.setState({ section: null });
  }

  return (
    <>
      <MenuSheet
        visible={sheet?.type === 'section'}
        onClose={close}
        title={section.name}
        actions={[
          { label: 'Add item', icon: Plus, onPress: () => startAdding(adding, section) },
          {
            label: 'Rename section',
            icon: Pencil,
            onPress: () => setSheet({ type: 'rename', sectionName: section.name }),
          },
          { label: 'Delete section', icon: Trash, destructive: true, onPress: () => attempt(askToDelete()) },
        ]}
      />
      <Sheet visible={sheet?.type === 'rename'} onClose={close} title="Rename section">
        <SectionNameForm
          name={section.name}
          others={others}
          whenTaken="The two become one."
          saveLabel="Save"
          onSave={rename}
        />
      </Sheet>
      <Sheet visible={sheet?.type === 'newSection'} onClose={close} title="New section">
        <SectionNameForm
          name=""
          others={others}
          whenTaken="Your items go there."
          saveLabel="Add section"
          onSave={start}
        />
      </Sheet>
    </>
  );
}
