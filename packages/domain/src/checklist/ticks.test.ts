import { itemCalled } from '../../../../test/support/checklist';
import { isItemDone, toggledTick } from './ticks';

const passport = itemCalled('Passport', {
  forEveryone: true,
  checked: true,
  ticks: { mina: true, theo: false },
});

test('an item for everyone waits for those who are members now', () => {
  expect(isItemDone(passport, ['mina', 'theo'])).toBe(false);
  expect(isItemDone(passport, ['mina'])).toBe(true);
  expect(isItemDone(passport, ['mina', 'jonas'])).toBe(false);
});

test('a tap changes only the tick of whoever tapped, or else the one that the group shares', () => {
  expect(toggledTick(passport, 'mina')).toEqual({ ticks: { mina: false } });
  expect(toggledTick(passport, 'jonas')).toEqual({ ticks: { jonas: true } });
  expect(toggledTick({ ...passport, forEveryone: false }, 'jonas')).toEqual({ checked: false });
});
