import { updateCurrentUser } from 'firebase/auth';
import { runTransaction, type Transaction } from 'firebase/firestore';
import type { FirebaseClients } from './clients';

/** Runs on the writer, as the signed-in user. Unlike `setDoc`, it fails at once when offline and leaves nothing queued. */
export async function transactOnce<Result>(
  { auth, writer }: FirebaseClients,
  work: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  if (writer.auth.currentUser?.uid !== auth.currentUser?.uid)
    await updateCurrentUser(writer.auth, auth.currentUser);
  return runTransaction(writer.firestore, async (transaction) => work(transaction), { maxAttempts: 1 });
}
