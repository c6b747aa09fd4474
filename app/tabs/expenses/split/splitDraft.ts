import {
  amountLeft,
  printMoney,
  printToEdit,
  readAmount,
  type Split,
  toAsciiDigits,
} from '@wayhuddle/domain';

export type SplitMode = 'equal' | 'shares' | 'exact';

/** A split while it is being chosen. Each mode keeps its own entries, so trying another loses nothing. */
export interface SplitDraft {
  mode: SplitMode;
  weights: Record<string, number>;
  typedAmounts: Record<string, string>;
}

export function modeOf({ shares, exactAmounts }: Split): SplitMode {
  if (exactAmounts) return 'exact';
  return Object.values(shares).some((weight) => weight > 1) ? 'shares' : 'equal';
}

export const sharerIds = ({ shares, exactAmounts }: Split): string[] =>
  exactAmounts ? Object.keys(exactAmounts) : Object.keys(shares).filter((id) => shares[id]);

export const draftOf = (split: Split, currency: string, locale: string): SplitDraft => ({
  mode: modeOf(split),
  weights: split.shares,
  typedAmounts: Object.fromEntries(
    Object.entries(split.exactAmounts ?? {}).map(([id, part]) => [id, printToEdit(part, currency, locale)]),
  ),
});

const meansNothing = (text: string) => /^[\s0.,]*$/.test(toAsciiDigits(text));

/** The split that a draft stands for, without the amounts that cannot be read, which get a reason each. */
export function readDraft({ mode, weights, typedAmounts }: SplitDraft, currency: string, locale: string) {
  const shares = Object.fromEntries(
    Object.entries(weights).map(([id, weight]) => [id, mode === 'equal' ? Math.min(weight, 1) : weight]),
  );
  const parts: Record<string, string> = {};
  const reasons: Record<string, string> = {};
  for (const [id, text] of mode === 'exact' ? Object.entries(typedAmounts) : []) {
    const reading = readAmount(text, currency, locale);
    if (reading.ok) parts[id] = reading.value;
    else if (!meansNothing(text)) reasons[id] = reading.reason;
  }
  const split: Split = { shares, exactAmounts: mode === 'exact' ? parts : null };
  return { split, reasons };
}

/** What is still to do before the split is whole, if anything. */
export function shortfallOf(
  split: Split,
  amount: string | null,
  currency: string,
  locale: string,
): string | null {
  if (split.exactAmounts && amount) {
    const left = amountLeft(amount, Object.values(split.exactAmounts));
    const gap = printMoney(left.replace('-', ''), currency, locale);
    if (left !== '0') return left.startsWith('-') ? `${gap} too much` : `${gap} left to assign`;
  }
  return sharerIds(split).length === 0 ? 'Choose at least one person to share it' : null;
}
