import { zodResolver } from '@hookform/resolvers/zod';
import {
  addDays,
  changesBetween,
  changeTripCurrency,
  daysBetween,
  type Fields,
  readRate,
  type Trip,
  tripDetailsSchema,
} from '@wayhuddle/domain';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLeaveGuard } from '../../components/hooks/useLeaveGuard';
import { choose } from '../../components/overlays/dialogs';
import { useProfile } from '../../data/profile';
import { createTrip, moveStops, updateTrip, useTripIfAny } from '../../data/trips';
import { useRecords, useViewOf } from '../../data/views';
import { today } from '../../locale/dates';
import { deviceLocale } from '../../locale/device';
import { countOf } from '../../locale/words';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../../parts/useAction';

const DEFAULT_NIGHTS = 6;

const formSchema = tripDetailsSchema.safeExtend({ rate: z.string() });

const askToMoveStops = (count: number, days: number) =>
  choose({
    title: 'Move the stops too?',
    message: `The trip now starts ${countOf(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}. Its ${countOf(count, 'stop')} can move with it. No stop is deleted either way.`,
    choices: [
      { value: true, label: 'Move stops' },
      { value: false, label: 'Keep their dates' },
    ],
  });

/** Deleted records count, since they can be restored, and so do any that have not been fetched yet. */
function useHasMoney(tripId: string): boolean {
  const hasAny = ({ state, records }: { state: string; records: readonly unknown[] }) =>
    state !== 'ready' || records.length > 0;
  const hasExpenses = useViewOf('expenses', tripId, hasAny);
  return useViewOf('payments', tripId, hasAny) || hasExpenses;
}

export function useTripEditor({ navigation, route }: ScreenProps<'TripEditor'>) {
  const { tripId = '', draft } = route.params;
  const current = useTripIfAny(tripId);
  const [opened] = useState(current);
  const homeCurrency = useProfile()?.homeCurrency;
  const stopCount = useRecords('stops', tripId).records.length;
  const hasMoney = useHasMoney(tripId);

  const {
    name = '',
    startDate = today(),
    endDate = addDays(startDate, DEFAULT_NIGHTS),
    ...start
  } = { ...opened, ...draft };
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, startDate, endDate, currency: start.currency ?? homeCurrency ?? 'USD', rate: '' },
  });
  const { guard, leave } = useLeaveGuard(form.control, draft !== undefined);
  const currency = useWatch({ control: form.control, name: 'currency' });
  const isSwitching = currency !== opened?.currency && currency !== current?.currency;
  const rateFrom = isSwitching && hasMoney ? current?.currency : undefined;

  // A rate holds only for the two currencies that it was typed for.
  const { setValue } = form;
  useEffect(() => setValue('rate', ''), [setValue, rateFrom, currency]);

  /** The changes are laid on the trip as it is now, which the owner's other device may have changed. */
  async function saveChanges(trip: Trip, changes: Fields, rateText: string) {
    const rate = rateFrom ? readRate(rateText, deviceLocale.tag) : undefined;
    if (rate && !rate.ok) return form.setError('rate', { message: rate.reason }, { shouldFocus: true });
    const money = changeTripCurrency(trip, isSwitching ? currency : trip.currency, rate?.value ?? null);
    const edited = { ...trip, ...changes, ...money };
    const shift = daysBetween(trip.startDate, edited.startDate);
    const shouldMove = shift !== 0 && stopCount > 0 && (await askToMoveStops(stopCount, shift));
    if (shouldMove === null) return;

    await updateTrip(trip, edited);
    if (shouldMove) await moveStops(trip.id, shift);
    leave();
  }

  const save = useAction(
    form.handleSubmit(async ({ rate, ...details }) => {
      if (opened) return saveChanges(current ?? opened, changesBetween('trips', opened, details), rate);
      const createdId = await createTrip(details);
      leave(() => navigation.replace('TripHome', { tripId: createdId }));
    }),
  );

  /** Until the end is chosen by hand, it follows the start so that the trip keeps its length. */
  function moveEnd(day: string) {
    const { isTouched, invalid } = form.getFieldState('endDate');
    if (!isTouched) setValue('endDate', addDays(day, daysBetween(startDate, endDate)), { shouldDirty: true });
    if (invalid) void form.trigger('endDate');
  }

  return { control: form.control, guard, opened, homeCurrency, currency, rateFrom, save, moveEnd };
}
