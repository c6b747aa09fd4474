import { run } from './tools';

/** Runs the Expo CLI in a project, needing neither the internet nor a terminal. */
export const expo = (cwd: 'app' | 'dev/app', args: string[], env: Record<string, string> = {}) =>
  run('expo', args, {
    cwd,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...env,
    },
  });
