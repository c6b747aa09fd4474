import { confirm } from '../components/overlays/dialogs';
import type { Person } from '../data/people';
import { setBlocked } from '../data/profile';

export async function askToBlock({ id, name }: Person): Promise<void> {
  const isSure = await confirm({
    title: `Block ${name}?`,
    message:
      'Their messages will be hidden from you in every trip. They are not told, and you can unblock them in Settings.',
    confirmLabel: 'Block',
    destructive: true,
  });
  if (isSure) await setBlocked(id, true);
}
