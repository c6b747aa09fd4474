import { itemCalled } from '../../../../test/support/checklist';
import { idSchema } from '../records/fields';
import { starterItems } from './starterLists';

test.each(['overseas', 'domestic', 'backpacking'] as const)(
  'the %s list has distinct ids that the server accepts',
  (kind) => {
    const ids = starterItems(kind, []).map(({ id }) => idSchema.parse(id));
    expect(ids.length).toBeGreaterThan(10);
    expect(new Set(ids).size).toBe(ids.length);
  },
);

test('leaves out what is listed, in any case', () => {
  const texts = starterItems('overseas', [itemCalled('PASSPORT')]).map(({ text }) => text);
  expect(texts).toContain('Power bank');
  expect(texts).not.toContain('Passport');
});

test.each([{ deleted: true }, { text: 'ID card' }])(
  'brings an item again under a new id after %j',
  (change) => {
    const [first] = starterItems('overseas', [itemCalled('Passport', { id: 'starter-passport', ...change })]);
    expect(first).toEqual({ section: 'Documents', text: 'Passport', forEveryone: true });
  },
);
