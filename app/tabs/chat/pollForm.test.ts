import { pollFormSchema } from './pollForm';

const read = (question, ...options) =>
  pollFormSchema.safeParse({ question, options: options.map((text) => ({ text })), multiple: false });

test('text is trimmed, and spare blank options are dropped', () => {
  expect(read(' Dinner? ', '', ' Ramen', ' ', 'Pizza').data).toEqual({
    text: 'Dinner?',
    poll: { options: ['Ramen', 'Pizza'], multiple: false },
  });
});

test.each([
  [[' ', 'Ramen', 'Pizza'], 'question: Ask a question'],
  [['Dinner?', 'Ramen', '', ''], 'options.1.text: Enter an option'],
  [['Dinner?', 'Ramen', 'Pizza', ' ramen'], 'options.2.text: This option is already in the poll'],
  [['Dinner?', 'a'.repeat(81), 'Pizza'], 'options.0.text: Use at most 80 characters'],
])('%j is refused at %s', (fields, error) => {
  expect(read(...fields).error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)).toEqual([
    error,
  ]);
});
