import type { Trip } from '@wayhuddle/domain';
import { confirm, inform } from '../../components/overlays/dialogs';
import { openBalance } from '../../data/openBalance';
import { sendWaiting } from '../../data/session';
import { giveUpTrip } from '../../data/trips';
import { countOf } from '../../locale/words';
import { rootNavigation } from '../../navigation/rootNavigation';
import { whileSaying } from '../../parts/whileSaying';

export async function askToDelete(trip: Trip, preface = ''): Promise<void> {
  const forWhom = trip.memberIds.length > 1 ? ` for all ${countOf(trip.memberIds.length, 'member')}` : '';
  const isSure = await confirm({
    title: `Delete “${trip.name}”?`,
    message: `${preface}Its chat, itinerary, expenses and checklist will be erased${forWhom}. This cannot be undone.`,
    confirmLabel: 'Delete trip',
    destructive: true,
  });
  if (!isSure) return;
  await whileSaying('Deleting the trip…', async () => {
    await sendWaiting(trip.id);
    await giveUpTrip('deleteTrip', trip.id);
  });
}

async function leadOwnerOut(trip: Trip): Promise<void> {
  if (trip.memberIds.length === 1)
    return askToDelete(trip, 'You are its only member, so leaving means deleting it. ');
  const wantsToChoose = await confirm({
    title: 'Choose a new owner first',
    message: 'A trip always has an owner. Make another member the owner, and then you can leave.',
    confirmLabel: 'Open Members',
  });
  if (wantsToChoose) rootNavigation.navigate('Members', { tripId: trip.id });
}

export async function askToLeave(trip: Trip, userId: string): Promise<void> {
  if (trip.ownerId === userId) return leadOwnerOut(trip);
  const balance = await openBalance(trip, userId);
  const warning = balance ? `You ${balance.owes ? 'still owe' : 'are still owed'} ${balance.amount}. ` : '';
  const isSure = await confirm({
    title: `Leave “${trip.name}”?`,
    message: `${warning}The trip will be cleared from this device, and you will need a code to come back. Your messages and expenses stay with the group.`,
    confirmLabel: 'Leave trip',
    destructive: true,
  });
  if (!isSure) return;
  await whileSaying('Leaving the trip…', async () => {
    if (await sendWaiting(trip.id)) return giveUpTrip('leaveTrip', trip.id);
    void inform({
      title: 'Needs connection',
      message:
        'Some of your changes have not reached the group yet. Connect, so that they can, and then leave.',
    });
  });
}
