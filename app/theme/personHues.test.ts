import fc from 'fast-check';
import { hues, personHues } from './personHues';

const group = (maxLength) => fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength, size: 'max' });

test('nobody in a small group shares a hue', () => {
  fc.assert(
    fc.property(group(hues.length), (ids) => {
      expect(new Set(Object.values(personHues(ids))).size).toBe(ids.length);
    }),
  );
});

test('devices that list a group in different orders agree', () => {
  fc.assert(
    fc.property(group(50), (ids) => {
      expect(personHues([...ids].reverse())).toEqual(personHues(ids));
    }),
  );
});

test('a person keeps their hue wherever nobody else has a claim to it', () => {
  const alone = (id) => personHues([id])[id];
  fc.assert(
    fc.property(group(20), ([me, ...others]) => {
      const companions = others.filter((id) => alone(id) !== alone(me));
      expect(personHues([me, ...companions])[me]).toBe(alone(me));
    }),
  );
});
