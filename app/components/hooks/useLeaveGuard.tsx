import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { confirm } from '../overlays/dialogs';

const askToDiscard = () =>
  confirm({
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

interface GuardProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  startsUnsaved: boolean;
  isFinished: () => boolean;
}

/** A component of its own, so that the first keystroke does not draw the whole form again. */
function Guard<Values extends FieldValues, Parsed>({
  control,
  startsUnsaved,
  isFinished,
}: GuardProps<Values, Parsed>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  usePreventRemove(isDirty || startsUnsaved, ({ data }) => {
    if (isFinished()) navigation.dispatch(data.action);
    else void askToDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  return null;
}

/**
 * While `guard` is mounted, leaving an editor with changes asks first, by any button or gesture. `leave` skips the
 * question, after a save or a delete: it goes back, or runs the navigation that it is given.
 */
export function useLeaveGuard<Values extends FieldValues, Parsed>(
  control: Control<Values, unknown, Parsed>,
  startsUnsaved = false,
) {
  const navigation = useNavigation();
  const finished = useRef(false);

  function leave(navigate: () => void = navigation.goBack) {
    finished.current = true;
    navigate();
  }

  const guard = <Guard control={control} startsUnsaved={startsUnsaved} isFinished={() => finished.current} />;
  return { guard, leave };
}
