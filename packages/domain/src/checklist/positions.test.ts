import fc from 'fast-check';
import { itemCalled } from '../../../../test/support/checklist';
import type { ChecklistItem } from '../records/shared';
import { BAND_WIDTH } from './bands';
import { type ItemMove, movesToPlace, movesToRename, spotsAtEnd } from './positions';
import { checklistSections, sectionKey, sectionNamed } from './sections';

type Outline = Record<string, string[]>;

/** The items that someone who sees `known` makes. */
function added(known: ChecklistItem[], outline: Outline) {
  const nextSpot = spotsAtEnd(checklistSections(known));
  return Object.entries(outline).flatMap(([name, texts]) =>
    texts.map((text) => itemCalled(text, nextSpot(name))),
  );
}

const shown = (items: ChecklistItem[]) =>
  checklistSections(items).map(
    (section) => `${section.name}: ${section.items.map(({ id }) => id).join(' ')}`,
  );

const after = (items: ChecklistItem[], moves: ItemMove[]) =>
  items.map((item) => ({ ...item, ...moves.find(({ before }) => before.id === item.id)?.after }));

const moving = (items: ChecklistItem[], id: string, section: string, nextId?: string) =>
  movesToPlace(
    items.find((item) => item.id === id)!,
    sectionNamed(checklistSections(items), section),
    nextId,
  );

const renamed = (items: ChecklistItem[], from: string, to: string) =>
  after(items, movesToRename(checklistSections(items), sectionKey(from), to));

const list = added([], { Gear: ['a', 'b', 'c'], Documents: ['d', 'e'] });

describe('sections', () => {
  test('are in the order they were started, whichever items remain', () => {
    expect(shown(list)).toEqual(['Gear: a b c', 'Documents: d e']);
    const later = added(list, { Gear: ['f'] });
    expect(shown([...list.slice(3), ...later])).toEqual(['Gear: f', 'Documents: d e']);
  });

  test('are one when their names differ only in case or spacing', () => {
    const items = ['first  aid', 'First aid', 'ｆｉｒｓｔ\u3000aid', '세면 도구', '세면도구'].map(
      (section, position) => itemCalled(`${position}`, { section, position }),
    );
    expect(shown(items)).toEqual(['First aid: 0 1 2', '세면 도구: 3 4']);
    expect(added(list, { ' gEAR ': ['f'] })[0].section).toBe('Gear');
  });

  test('keep their place and order when renamed', () => {
    expect(shown(renamed(list, 'Gear', ' Wet   gear '))).toEqual(['Wet gear: a b c', 'Documents: d e']);
    expect(shown(renamed(list, 'Gear', 'GEAR'))).toEqual(['GEAR: a b c', 'Documents: d e']);
  });

  test('keep their place when renamed after two people started them at once', () => {
    const items = [...added([], { Food: ['a'] }), ...added([], { Gear: ['b'] })];
    expect(shown(renamed(items, 'Food', 'Snacks'))).toEqual(['Snacks: a', 'Gear: b']);
    expect(shown(renamed(items, 'Gear', 'Bags'))).toEqual(['Food: a', 'Bags: b']);
  });

  test('join the section whose name they are given', () => {
    expect(shown(renamed(list, 'Gear', 'documents'))).toEqual(['Documents: d e a b c']);
  });
});

describe('a move', () => {
  test.each([
    ['c', 'Gear', 'a', ['Gear: c a b', 'Documents: d e']],
    ['a', 'Gear', 'c', ['Gear: b a c', 'Documents: d e']],
    ['a', 'Gear', undefined, ['Gear: b c a', 'Documents: d e']],
    ['a', 'Documents', 'd', ['Gear: b c', 'Documents: a d e']],
    ['e', 'Gear', undefined, ['Gear: a b c e', 'Documents: d']],
    ['b', 'Bags', undefined, ['Gear: a c', 'Documents: d e', 'Bags: b']],
  ])('of %s to %s above %s writes one record', (id, section, nextId, expected) => {
    const moves = moving(list, id, section, nextId);
    expect(moves).toHaveLength(1);
    expect(shown(after(list, moves))).toEqual(expected);
  });

  test('to where the item is writes nothing', () => {
    expect(
      [moving(list, 'b', 'Gear', 'b'), moving(list, 'b', 'Gear', 'c'), moving(list, 'c', 'Gear')].flat(),
    ).toEqual([]);
  });

  test('between equal positions has one neighbour make room', () => {
    const items = [...list, ...added(list, { Gear: ['y'] }), ...added(list, { Gear: ['x'] })];
    const moves = moving(items, 'a', 'Gear', 'y');
    expect(moves).toHaveLength(2);
    expect(shown(after(items, moves))[0]).toBe('Gear: b c x a y');
  });

  test('into the same gap works for ever, and seldom touches a neighbour', () => {
    let items = added([], { Gear: [...'abcdefghijklmnopqrst'] });
    let writes = 0;
    for (let round = 0; round < 500; round++) {
      const order = checklistSections(items)[0].items;
      const moves = moving(items, order[19].id, 'Gear', order[2].id);
      items = after(items, moves);
      writes += moves.length;
      expect(checklistSections(items)[0].items[2].id).toBe(order[19].id);
    }
    expect(writes).toBeGreaterThan(500);
    expect(writes).toBeLessThan(750);
  });

  test('lands where it was aimed on every device, however crowded the positions are', () => {
    const section = fc.constantFrom('Gear', 'gear', 'Food', 'Bags');
    const position = fc
      .tuple(fc.integer({ min: -1, max: 2 }), fc.integer({ min: -2, max: 2 }))
      .map(([rank, offset]) => rank * BAND_WIDTH + offset);
    const spots = fc.array(fc.record({ section, position }), { minLength: 1, maxLength: 30 });
    const outline = (items: ChecklistItem[]) =>
      checklistSections(items).map(({ key, items }) => [key, items.map(({ id }) => id)] as const);

    fc.assert(
      fc.property(spots, fc.nat(), section, fc.nat(), (given, pick, name, place) => {
        const items = given.map((spot, index) => itemCalled(`item${index}`, spot));
        const { id } = items[pick % items.length];
        const target = sectionNamed(checklistSections(items), name);
        const expected = target.items.map((item) => item.id).filter((other) => other !== id);
        const index = place % (expected.length + 1);

        const result = after(items, moving(items, id, name, expected[index]));
        expected.splice(index, 0, id);
        expect(new Map(outline(result)).get(target.key)).toEqual(expected);
        expect(outline([...result].reverse())).toEqual(outline(result));
        expect(sectionNamed(checklistSections(result), name).rank).toBe(target.rank);
        expect(result.every((item) => Number.isSafeInteger(item.position))).toBe(true);
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
