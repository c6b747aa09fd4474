import { maxLength, pollSchema, requiredText } from '@wayhuddle/domain';
import { z } from 'zod';

export const FEWEST_OPTIONS = 2;

const optionSchema = pollSchema.shape.options.element;
const plain = (option: string) => option.normalize('NFKC').toLowerCase();

/** Blank options are dropped, as long as enough others are filled in. */
const optionsSchema = z.array(z.object({ text: z.string().trim() })).superRefine((options, context) => {
  let lacking = FEWEST_OPTIONS - options.filter(({ text }) => text).length;
  options.forEach(({ text }, index) => {
    if (!text && lacking-- <= 0) return;
    const isRepeat = options.slice(0, index).some((other) => plain(other.text) === plain(text));
    const message =
      optionSchema.safeParse(text).error?.issues[0]?.message ??
      (isRepeat && 'This option is already in the poll');
    if (message) context.addIssue({ code: 'custom', path: [index, 'text'], message });
  });
});

export const pollFormSchema = z
  .object({
    question: requiredText(maxLength.message, 'Ask a question'),
    options: optionsSchema,
    multiple: z.boolean(),
  })
  .transform(({ question, options, multiple }) => ({
    text: question,
    poll: { options: options.map(({ text }) => text).filter(Boolean), multiple },
  }));
