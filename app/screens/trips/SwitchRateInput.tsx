import { printRate, readRate } from '@wayhuddle/domain';
import { useWatch } from 'react-hook-form';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { deviceLocale } from '../../locale/device';
import type { useTripEditor } from './useTripEditor';

interface Props extends Pick<ReturnType<typeof useTripEditor>, 'control'> {
  from: string;
  to: string;
}

/** The one rate that carries a trip's money over to its new currency. */
export function SwitchRateInput({ control, from, to }: Props) {
  const rate = readRate(useWatch({ control, name: 'rate' }), deviceLocale.tag);
  const understood = rate.ok ? `1 ${from} = ${printRate(rate.value, deviceLocale.tag)} ${to}` : 'this rate';
  return (
    <ControlledInput
      control={control}
      name="rate"
      label="Exchange rate"
      prefix={`1 ${from} =`}
      suffix={to}
      hint={`Expenses so far keep their own amounts, and are converted at ${understood}.`}
      inputMode="decimal"
    />
  );
}
