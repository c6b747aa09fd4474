export function GuestsSection(_props: { tripId: string }) {
  return null;
}
