import { createStore } from 'zustand/vanilla';
import type { ButtonVariant } from '../Button';

interface Wording {
  title: string;
  message?: string;
}

interface OpenDialog extends Wording {
  buttons: { label: string; variant: ButtonVariant; onPress: () => void }[];
  dismiss: () => void;
}

interface Question<Value> extends Wording {
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  /** Null leaves the button out. */
  cancelLabel?: string | null;
}

/** Dialogs take turns, in the order in which they were asked. */
export const openDialogs = createStore<OpenDialog[]>(() => []);

export const dismissDialogs = (): void => openDialogs.getState().forEach(({ dismiss }) => dismiss());

/** Resolves with the chosen value, or with null when the dialog is cancelled. */
export function choose<const Value>({
  choices,
  cancelLabel = 'Cancel',
  ...wording
}: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const answerWith = (value: Value | null) => () => {
      openDialogs.setState((dialogs) => dialogs.filter((other) => other !== dialog), true);
      resolve(value);
    };
    const dismiss = answerWith(null);
    const buttons = choices.map(({ value, label, variant }, index) => ({
      label,
      variant: variant ?? (index === 0 ? 'main' : 'secondary'),
      onPress: answerWith(value),
    }));
    if (cancelLabel !== null) buttons.push({ label: cancelLabel, variant: 'secondary', onPress: dismiss });
    const dialog: OpenDialog = { ...wording, buttons, dismiss };
    openDialogs.setState((dialogs) => [...dialogs, dialog], true);
  });
}

interface Confirmation extends Wording {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const variant = destructive ? 'danger' : 'main';
  return (await choose({ ...question, choices: [{ value: true, label: confirmLabel, variant }] })) ?? false;
}

/** Tells something that leaves no choice, and resolves once it has been closed. */
export async function inform(wording: Wording): Promise<void> {
  await choose({ ...wording, choices: [{ value: true, label: 'OK' }], cancelLabel: null });
}
