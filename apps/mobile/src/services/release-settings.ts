import { z } from 'zod';

const variablesSchema = z.object({
  EXPO_PUBLIC_FUNCTIONS_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
});

export interface ReleaseSettings {
  functionsUrl: string;
  firebase: { apiKey: string; projectId: string };
}

export function parseReleaseSettings(
  variables: Record<keyof typeof variablesSchema.shape, unknown>,
): ReleaseSettings {
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) {
    const names = error.issues.map((issue) => issue.path.join('')).join(', ');
    throw new Error(`Missing or invalid: ${names}. See .env.example.`);
  }
  return {
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL,
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
  };
}
