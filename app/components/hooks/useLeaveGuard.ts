import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirm } from '../overlays/dialogs';

const askToDiscard = () =>
  confirm({
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/**
 * Asks before an editor with changes is left, by any button or gesture. `leave` skips the question, after
 * a save or a delete: it goes back, or runs the navigation that it is given.
 */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (finished.current) navigation.dispatch(data.action);
    else void askToDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  const leave = useCallback(
    (navigate: () => void = navigation.goBack) => {
      finished.current = true;
      navigate();
    },
    [navigation],
  );

  return { leave };
}
