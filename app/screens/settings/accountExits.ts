import { FORMER_MEMBER_NAME } from '@wayhuddle/domain';
import { confirm } from '../../components/overlays/dialogs';
import { deleteAccount } from '../../data/profile';
import { sendWaiting, signOut } from '../../data/session';
import { useSyncStatus } from '../../data/stores';
import { waitingInWords } from '../../data/syncSummary';
import { whileSaying } from '../../parts/whileSaying';

/** Sends what is waiting. If that fails, asks whether to go on without it. */
async function settleOutbox(confirmLabel: string): Promise<boolean> {
  await whileSaying('Sending what is waiting…', sendWaiting);
  const unsent = waitingInWords(useSyncStatus.getState());
  if (!unsent) return true;
  return confirm({
    title: `${unsent} could not be sent`,
    message: 'If you go on now, your group will never get what is waiting. Connect first to keep it.',
    confirmLabel,
    destructive: true,
  });
}

export async function askToSignOut(): Promise<void> {
  const isSure = await confirm({
    title: 'Sign out?',
    message: 'Your trips will be cleared from this device, and come back when you sign in again.',
    confirmLabel: 'Sign out',
  });
  if (isSure && (await settleOutbox('Sign out anyway'))) await signOut();
}

export async function askToDeleteAccount(): Promise<void> {
  const isSure = await confirm({
    title: 'Delete your account?',
    message: `Your messages will be erased and your name will become “${FORMER_MEMBER_NAME}”. Your expenses stay, so that totals hold. A trip you own passes to its earliest member, or is deleted if you are alone in it. This cannot be undone.`,
    confirmLabel: 'Delete account',
    destructive: true,
  });
  if (isSure && (await settleOutbox('Delete anyway')))
    await whileSaying('Deleting your account…', deleteAccount);
}
