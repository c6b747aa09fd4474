import { zodResolver } from '@hookform/resolvers/zod';
import { currencySchema, displayNameSchema, isCurrency, maxLength, regionCurrency } from '@wayhuddle/domain';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ControlledInput } from '../components/inputs/ControlledInput';
import { useProfile } from '../data/profile';
import { deviceLocale } from '../locale/device';
import { CurrencyInput } from './CurrencyInput';

const formSchema = z.object({ displayName: displayNameSchema, homeCurrency: currencySchema });

const localCurrency =
  deviceLocale.currency && isCurrency(deviceLocale.currency)
    ? deviceLocale.currency
    : regionCurrency(deviceLocale.region);

export function useProfileForm() {
  const profile = useProfile();
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      homeCurrency: profile?.homeCurrency ?? localCurrency,
    },
  });
}

export function ProfileFields({ control }: Pick<ReturnType<typeof useProfileForm>, 'control'>) {
  return (
    <>
      <ControlledInput
        control={control}
        name="displayName"
        label="Display name"
        hint="What your group sees beside your messages and expenses."
        limit={maxLength.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="homeCurrency"
        render={({ field }) => (
          <CurrencyInput
            label="Home currency"
            hint="New trips start in this currency."
            value={field.value}
            onChange={field.onChange}
            likely={{ title: 'Suggested', currencies: [localCurrency] }}
          />
        )}
      />
    </>
  );
}
