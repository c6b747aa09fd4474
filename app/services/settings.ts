import { z } from 'zod';

const present = z.string().trim().min(1);

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: present,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: present,
  EXPO_PUBLIC_FIREBASE_APP_ID: present,
  EXPO_PUBLIC_FUNCTIONS_REGION: present,
  EXPO_PUBLIC_BUGSNAG_API_KEY: present,
  EXPO_PUBLIC_TERMS_URL: z.url(),
  EXPO_PUBLIC_PRIVACY_URL: z.url(),
  EXPO_PUBLIC_SUPPORT_URL: z.url(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function checkSettings(values: Record<keyof Settings, unknown>): Settings {
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;
  const names = result.error.issues.map(({ path }) => String(path[0]));
  throw new Error(`Missing or invalid settings: ${names.join(', ')}. They are described in .env.example.`);
}
