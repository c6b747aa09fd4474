export const hues = [
  '#7C3AED',
  '#0F766E',
  '#BE185D',
  '#B45309',
  '#1D4ED8',
  '#4D7C0F',
  '#86198F',
  '#0369A1',
  '#78350F',
  '#3730A3',
];

/** For someone who is no longer, or not yet, known. */
export const NEUTRAL_HUE = '#5C5C5C';

function ownSlot(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) >>> 0;
  return hash % hues.length;
}

/**
 * A hue for each person, alike on every device. People keep their own hue from trip to trip, unless two in
 * one group have the same: then one of them takes a free hue, while there is one.
 */
export function personHues(ids: readonly string[]): Record<string, string> {
  const people = [...new Set(ids)].sort().map((id) => ({ id, own: hues[ownSlot(id)] ?? NEUTRAL_HUE }));
  const free = hues.filter((hue) => people.every(({ own }) => own !== hue));
  const taken = new Set<string>();
  const chosen: Record<string, string> = {};
  for (const { id, own } of people) {
    chosen[id] = taken.has(own) ? (free.shift() ?? own) : own;
    taken.add(own);
  }
  return chosen;
}
