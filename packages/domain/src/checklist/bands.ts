/**
 * A section has no record of its own, so its place in the list rides on its items: their positions lie in
 * one band of numbers, and the band's number is the section's rank. Whichever items come and go, it stays.
 */
export const BAND_WIDTH = 2 ** 34;

/** Between neighbouring items: room for sixteen moves into the same gap. */
export const ITEM_GAP = 2 ** 16;

export const RANK_GAP = 4;

export const rankAt = (position: number): number => Math.floor(position / BAND_WIDTH);
