const login = (displayName: string, homeCurrency: string) => {
  const id = displayName.toLowerCase();
  return { id, displayName, homeCurrency, email: `${id}@wayhuddle.test` };
};

/** Each user's id is their key here. */
export const logins = {
  mina: login('Mina', 'KRW'),
  jonas: login('Jonas', 'EUR'),
  priya: login('Priya', 'INR'),
  theo: login('Theo', 'USD'),
};
export type Login = keyof typeof logins;
