import { z } from 'zod';
import { ProviderError } from './types';

export type ReadSetting = (name: string) => string | undefined;

const text = z.string();
const notAPort = 'must be a port number';
const port = z.coerce.number(notAPort).int(notAPort).min(1, notAPort).max(65_535, notAPort);
const serverAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .regex(/^[^@?#]*$/, 'must hold no password and no query')
  .transform((address) => address.replace(/\/+$/, ''));

const settingSchemas = {
  SMTP_HOST: text,
  SMTP_PORT: port,
  SMTP_FROM: text,
  SMTP_USER: text.optional(),
  SMTP_PASSWORD: text,
  REPORTS_EMAIL: z.email('must be one e-mail address'),
  PHOTON_URL: serverAddress,
  PHOTON_AUTHORIZATION: text.optional(),
  OSRM_CAR_URL: serverAddress,
  OSRM_FOOT_URL: serverAddress.optional(),
  OSRM_AUTHORIZATION: text.optional(),
};

type SettingName = keyof typeof settingSchemas;
type SettingValue<Name extends SettingName> = z.output<(typeof settingSchemas)[Name]>;
export type Setting = <Name extends SettingName>(name: Name) => SettingValue<Name>;

/** Settings are read when used, so a missing one stops only the feature that needs it. */
export const checkedSettings =
  (readSetting: ReadSetting): Setting =>
  (name) => {
    const value = readSetting(name)?.trim() || undefined;
    const result = settingSchemas[name].safeParse(value);
    if (result.success) return result.data as SettingValue<typeof name>;
    throw new ProviderError(`The setting ${name} ${value ? result.error.issues[0]?.message : 'is missing'}`);
  };
