import { changesBetween, type Fields } from './merge';
import { type MergeRules, type SharedCollection, sharedKinds } from './records/kinds';

/** What an editor saves: the changes from `opened` to `edited`, laid over the record as others have left it. */
export type Reconcile<Saved> = (opened: Saved, edited: Saved, current: Saved) => Saved;

export const reconcilerOf =
  <Saved extends Fields>(collection: SharedCollection): Reconcile<Saved> =>
  (opened, edited, current) => {
    const { editedApart = [] }: MergeRules = sharedKinds[collection];
    const inWholeGroups = { ...current, ...changesBetween(collection, opened, edited) };
    const untouched = editedApart.filter((part) => part.every((field) => edited[field] === opened[field]));
    const mixes = untouched.map((_, last) => {
      const theirs = untouched.slice(0, last + 1).flat();
      return { ...inWholeGroups, ...Object.fromEntries(theirs.map((field) => [field, current[field]])) };
    });
    return mixes.findLast((mix) => sharedKinds[collection].schema.safeParse(mix).success) ?? inWholeGroups;
  };
