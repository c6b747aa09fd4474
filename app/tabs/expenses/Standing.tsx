import type { ComponentProps } from 'react';
import { Text } from '../../components/Text';
import type { Person } from '../../data/people';
import { asSubject, money, toneOfNet, unsigned } from './wording';

interface Props extends ComponentProps<typeof Text> {
  person: Person;
  net: string;
  currency: string;
}

/** "You are owed 239,000 KRW" */
export function Standing({ person, net, currency, ...text }: Props) {
  const [is, owes] = person.isMe ? ['are', 'owe'] : ['is', 'owes'];
  if (net === '0') return <Text {...text}>{`${asSubject(person)} ${is} settled up`}</Text>;
  return (
    <Text {...text}>
      {`${asSubject(person)} ${net.startsWith('-') ? owes : `${is} owed`} `}
      <Text variant={text.variant} weight="bold" tone={toneOfNet(net)}>
        {money(unsigned(net), currency)}
      </Text>
    </Text>
  );
}
