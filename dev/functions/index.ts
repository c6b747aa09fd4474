import { createFunctions } from '../../server/src/createFunctions';
import { createProviders } from '../../server/src/providers/createProviders';

// The launcher writes the addresses of the inbox and the stand-ins to the bundle's .env.local.
export = createFunctions(createProviders((name) => process.env[name]));
