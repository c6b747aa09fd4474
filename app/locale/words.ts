/** "1 member", "4 members". Hermes has no `Intl.PluralRules`, and the app speaks English only. */
export const countOf = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count} ${count === 1 ? singular : plural}`;
