import { zodResolver } from '@hookform/resolvers/zod';
import { isWithin, maxLength, type StopDetails, stopDetailsSchema, suggestedStart } from '@wayhuddle/domain';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useLeaveGuard } from '../../../components/hooks/useLeaveGuard';
import { confirm } from '../../../components/overlays/dialogs';
import { fillInLegs } from '../../../data/legs';
import { setDeleted } from '../../../data/records';
import { tripSchedule } from '../../../data/schedule';
import { useTrip } from '../../../data/trips';
import { useRecordEditor } from '../../../data/useRecordEditor';
import { dayRangeLabel, today } from '../../../locale/dates';
import type { EditorParams } from '../../../navigation/routes';
import { useAction } from '../../../parts/useAction';
import { newId } from '../../../services/ids';
import { useJustSaved } from '../justSaved';
import { noPlace, placeFields, type StopPlace } from './stopPlace';

export type StopForm = UseFormReturn<StopDetails>;

const blank = {
  ...noPlace,
  title: '',
  note: '',
  endTime: null,
  endsNextDay: false,
  reachedBy: null,
  sourceMessageId: null,
};

export function useStopEditor(params: EditorParams<'stops'>) {
  const { tripId } = params;
  const trip = useTrip(tripId);
  const [stopId] = useState(() => params.recordId ?? newId());
  const editor = useRecordEditor('stops', { ...params, recordId: stopId });
  const { opened, startingValues } = editor;

  // A stop that the trip's dates have left behind may keep its own.
  const schema = useMemo(
    () =>
      stopDetailsSchema.refine(({ date }) => isWithin(trip, date) || date === opened?.date, {
        path: ['date'],
        error: `Choose a day of the trip, ${dayRangeLabel(trip.startDate, trip.endDate)}`,
      }),
    [trip, opened],
  );
  const [defaultValues] = useState(() => {
    const { date = isWithin(trip, today()) ? today() : trip.startDate } = startingValues;
    return { ...blank, startTime: suggestedStart(tripSchedule(tripId), date), ...startingValues, date };
  });
  const form: StopForm = useForm({ resolver: zodResolver(schema), defaultValues });
  const isRefusedDraft = params.recordId !== undefined && params.draft !== undefined;
  const { guard, leave } = useLeaveGuard(form.control, isRefusedDraft);

  const save = useAction(
    form.handleSubmit(async (details) => {
      await editor.save(details);
      useJustSaved.setState({ stopId });
      fillInLegs(tripId, details.date);
      leave();
    }),
  );

  const remove = useAction(async () => {
    const isSure = await confirm({
      title: 'Delete this stop?',
      message: `“${opened?.title}” will leave the itinerary for everyone in the trip.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await setDeleted('stops', tripId, stopId, true);
    leave();
  });

  function setPlace(place: StopPlace) {
    const { title, placeName: formerName } = form.getValues();
    const hasOwnTitle = title.trim() !== '' && title !== formerName;
    for (const field of placeFields) form.setValue(field, place[field], { shouldDirty: true });
    const { placeName } = place;
    if (placeName && placeName.length <= maxLength.stopTitle && !hasOwnTitle) {
      form.setValue('title', placeName, { shouldDirty: true, shouldValidate: true });
    }
  }

  return { trip, editor, form, guard, save, remove, setPlace };
}
