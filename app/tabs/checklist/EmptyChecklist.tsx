import { DEFAULT_SECTION, sectionNamed } from '@wayhuddle/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StarterLists } from './StarterLists';
import { type Adding, startAdding } from './useAdding';

export function EmptyChecklist({ tripId, adding }: { tripId: string; adding: Adding }) {
  return (
    <EmptyState icon={ListChecks} title="Nothing to pack yet" hint="List what to bring, and who brings it.">
      <Button
        label="Add first item"
        icon={Plus}
        onPress={() => startAdding(adding, sectionNamed([], DEFAULT_SECTION))}
      />
      <StarterLists tripId={tripId} adding={adding} />
    </EmptyState>
  );
}
