export function NowNext(_props: { tripId: string; onBanner?: boolean }) {
  return null;
}
