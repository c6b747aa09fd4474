/**
 * Divides minor units in proportion to weights, so that the parts add up exactly. Spare units go to the largest
 * remainders, and among equal ones to the first, counting round from position `turn`.
 */
export function apportion(minorUnits: number, weights: number[], turn = 0): number[] {
  if (minorUnits < 0) return apportion(-minorUnits, weights, turn).map((part) => 0 - part);
  const whole = weights.reduce((sum, weight) => sum + weight, 0);
  if (!Number.isSafeInteger(minorUnits) || !(whole > 0) || weights.some((weight) => weight < 0)) {
    throw new RangeError('Apportioning takes whole units, no negative weight, and one weight above zero');
  }

  let spare = minorUnits;
  const count = weights.length;
  const portions = weights.map((weight, index) => {
    const { part, rest } = divide(minorUnits, weight, whole);
    spare -= part;
    return { part, rest, place: placeInTurn(index, turn, count) };
  });
  const byClaim = [...portions].sort((a, b) => b.rest - a.rest || a.place - b.place);
  for (const portion of byClaim.slice(0, spare)) portion.part += 1;
  return portions.map(({ part }) => part);
}

/** `apportion` for equal weights. Nearly every expense is split so, and it needs no ranking. */
export function apportionEvenly(minorUnits: number, count: number, turn: number): number[] {
  const spare = minorUnits % count;
  const part = (minorUnits - spare) / count;
  const first = turn % count;
  return new Array<number>(count)
    .fill(part)
    .fill(part + 1, first, first + spare)
    .fill(part + 1, 0, Math.max(0, first + spare - count));
}

const placeInTurn = (index: number, turn: number, count: number) => (index + count - (turn % count)) % count;

function divide(units: number, weight: number, whole: number) {
  const product = units * weight;
  if (product <= Number.MAX_SAFE_INTEGER) {
    const rest = product % whole;
    return { part: Math.round((product - rest) / whole), rest };
  }
  const exact = BigInt(units) * BigInt(weight);
  return { part: Number(exact / BigInt(whole)), rest: Number(exact % BigInt(whole)) };
}
