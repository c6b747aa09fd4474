const STEPS = 40;

/** The route's height at a share of its width, from 0 (top) to 1: a rise, a dip, and a long arc down. */
function heightAt(share: number): number {
  if (share < 0.48) return 0.42 - 0.13 * Math.sin((share - 0.02) * ((2 * Math.PI) / 0.46));
  const beyond = (share - 0.48) / 0.52;
  return 0.42 - 0.92 * beyond + 1.75 * beyond ** 2 - 0.35 * beyond ** 3;
}

/** Wayhuddle's mark in a box of any size: SVG paths for the way behind and ahead, and the dot between. */
export function routeMark(width: number, height: number, progress: number) {
  const pointAt = (share: number) => ({ x: share * width, y: heightAt(share) * height });
  const path = (from: number, to: number) =>
    Array.from({ length: STEPS + 1 }, (_, step) => {
      const { x, y } = pointAt(from + ((to - from) * step) / STEPS);
      return `${step === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`;
    }).join('');
  // The dot stays clear of the edges, so that it is whole on the first and the last day.
  const today = 0.08 + 0.84 * Math.min(1, Math.max(0, progress));
  return {
    behind: path(0, today),
    ahead: path(today, 1),
    start: pointAt(0),
    dot: pointAt(today),
    end: pointAt(1),
  };
}
