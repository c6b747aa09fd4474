import { currencyCodes, currencyName } from '@wayhuddle/domain';
import type { FrameProps } from '../components/inputs/InputFrame';
import { PickerInput } from '../components/inputs/PickerInput';

interface Props extends FrameProps {
  value: string;
  onChange: (currency: string) => void;
  /** Listed first, under this title. */
  likely: { title: string; currencies: readonly (string | null | undefined)[] };
  /** Shows the code alone, for a narrow field. */
  short?: boolean;
}

const options = currencyCodes.map((code: string) => ({
  value: code,
  label: code,
  detail: currencyName(code),
}));

export function CurrencyInput({ likely, short, ...field }: Props) {
  const values = [...new Set([...likely.currencies, field.value])].filter((code) => typeof code === 'string');
  return (
    <PickerInput
      {...field}
      options={options}
      text={short ? field.value : `${field.value} · ${currencyName(field.value)}`}
      searchLabel="Search currencies"
      pinned={{ title: likely.title, values, restTitle: 'All currencies' }}
    />
  );
}
