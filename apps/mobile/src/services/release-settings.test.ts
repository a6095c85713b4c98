import { expect, test } from 'vitest';
import { parseReleaseSettings } from './release-settings';

const VARIABLES = {
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
};

test('the release settings come from the three variables', () => {
  expect(parseReleaseSettings(VARIABLES)).toEqual({
    functionsUrl: 'https://functions.example',
    firebase: { apiKey: 'key', projectId: 'project' },
  });
});

test.each(Object.keys(VARIABLES))('a missing %s is named', (name) => {
  for (const value of [undefined, '']) {
    expect(() => parseReleaseSettings({ ...VARIABLES, [name]: value })).toThrow(
      name,
    );
  }
});
