/** A time zone whose clocks now show this hour. */
export function zoneAtHour(hour: number, now = new Date()): string {
  const hoursAhead = ((hour - now.getUTCHours() + 35) % 24) - 11;
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
}
