import { equalShares, sharesToSave, type Split, splitToEdit } from '@wayhuddle/domain';
import { type ComponentProps, useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SelectInput } from '../../../components/inputs/SelectInput';
import type { People } from '../../../data/people';
import type { ExpenseEditing } from '../editor/useExpenseEditor';
import { asObject } from '../wording';
import { modeOf, sharerIds } from './splitDraft';
import { SplitSheet } from './SplitSheet';

const manners = { equal: 'Equally', shares: 'By shares', exact: 'By amounts' };

function describe(split: Split, people: People): string {
  const ids = sharerIds(split);
  const [first, second] = ids
    .map(people.get)
    .sort((a, b) => Number(b.isMe) - Number(a.isMe))
    .map(asObject);
  const manner = manners[modeOf(split)];
  if (ids.length === people.travellers.length && people.travellers.every(({ id }) => ids.includes(id)))
    return `${manner} between everyone`;
  if (!second) return `Only ${first ?? 'the payer'}`;
  return `${manner} between ${ids.length === 2 ? `${first} and ${second}` : `${ids.length} people`}`;
}

type Opening = Pick<ComponentProps<typeof SplitSheet>, 'expense' | 'people' | 'visible'> & { count: number };

export function SplitInput({
  editing: { id, control, getValues, record, books, people, recheck },
}: {
  editing: ExpenseEditing;
}) {
  const shares = useController({ control, name: 'shares' }).field;
  const {
    field: { ref: formRef, ...exactAmounts },
    fieldState,
  } = useController({ control, name: 'exactAmounts' });
  const [opening, setOpening] = useState<Opening>();

  const everyone = people.travellers.map((person) => person.id);
  const held = { shares: shares.value ?? equalShares(everyone), exactAmounts: exactAmounts.value };
  const split = splitToEdit(held, books.guests);

  function open() {
    const alsoNamed = [split, record.opened ?? split].flatMap(sharerIds).map(people.get);
    setOpening({
      visible: true,
      count: (opening?.count ?? 0) + 1,
      expense: { ...getValues(), ...held, id },
      people: [...new Set([...people.travellers, ...alsoNamed])],
    });
  }

  // The form focuses its first error. This field is often behind the keyboard, where Save would seem to do nothing.
  useImperativeHandle(formRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (!opening?.visible) open();
    },
  }));

  function close(chosen?: Split) {
    setOpening(opening && { ...opening, visible: false });
    if (!chosen) return;
    shares.onChange(sharesToSave(chosen.shares, everyone, record.opened?.shares));
    exactAmounts.onChange(chosen.exactAmounts);
    recheck();
  }

  return (
    <>
      <SelectInput
        label="Split"
        text={describe(split, people)}
        error={
          fieldState.error &&
          (fieldState.error.message ?? 'Some parts have too many decimals for this currency')
        }
        onPress={open}
      />
      {opening && (
        <SplitSheet
          key={opening.count}
          visible={opening.visible}
          expense={opening.expense}
          people={opening.people}
          books={books}
          onClose={close}
        />
      )}
    </>
  );
}
