import { callInputs, type CallResult, type Point, Refusal } from '@wayhuddle/domain';
import { useEffect, useState } from 'react';
import { findPlaces } from '../../../data/places';
import { useIsOnline } from '../../../data/stores';
import { currentPosition } from '../../../services/location';

const TYPING_PAUSE_MS = 300;

/** A new object for each time that it is asked, so an answer can tell whether it is still wanted. */
interface Question {
  text: string;
  /** For "Near me", started by the tap and by nothing else. Null when refused, undefined when not found. */
  here?: Promise<Point | null | undefined>;
}

interface Answer {
  found?: CallResult<'placeSearch'>;
  problem?: string;
  canRetry?: boolean;
}

async function answerTo({ text, here }: Question, bias: Point | undefined): Promise<Answer> {
  const position = here ? await here : bias;
  if (here && !position) {
    const cause = position === null ? 'Location is not allowed' : 'Your location could not be found';
    return { problem: `${cause}. Type a place to search instead.` };
  }
  try {
    const near = position ? { lat: position.lat, lng: position.lng } : null;
    return { found: await findPlaces(here ? null : text, near) };
  } catch (error) {
    return {
      problem: error instanceof Refusal ? error.message : 'Place search is unavailable',
      canRetry: true,
    };
  }
}

/** Searches as the text changes. The last results stay in sight until those for the newest question arrive. */
export function usePlaceSearch(bias: Point | undefined) {
  const isOnline = useIsOnline();
  const [question, setQuestion] = useState<Question>({ text: '' });
  const [latest, setLatest] = useState<Answer & { question: Question }>();

  const query = question.text.trim();
  const invalid = query ? callInputs.placeSearch.safeParse({ query }).error?.issues[0]?.message : undefined;
  const obstacle = invalid ?? (isOnline ? undefined : 'Needs connection');
  const shouldAsk = !obstacle && (query !== '' || question.here !== undefined);

  useEffect(() => {
    if (!shouldAsk) return;
    let isWanted = true;
    const timer = setTimeout(
      () => void answerTo(question, bias).then((answer) => isWanted && setLatest({ ...answer, question })),
      question.here ? 0 : TYPING_PAUSE_MS,
    );
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [question, bias, shouldAsk]);

  if (!shouldAsk && latest) setLatest(undefined);
  const isBusy = shouldAsk && latest?.question !== question;
  const answer: Answer = isBusy ? { found: latest?.found } : (latest ?? { problem: obstacle });
  return {
    ...answer,
    text: question.text,
    /** The text, where it could stand as a place's name. */
    typedName: invalid ? '' : query,
    isBusy,
    isOnline,
    setText: (text: string) => setQuestion({ text }),
    searchNearMe: () => setQuestion({ text: '', here: currentPosition().catch(() => undefined) }),
    retry: () => setQuestion({ ...question }),
  };
}
