import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { sampleProduct } from '../../../lib/sample-product';
import { checkRecord } from '../../../store/checks';
import { newRecord } from '../../../lib/product-record';
import { changeSettings } from '../../../store/settings-store';
import { OAT_BAR } from '../../../test/product-fixtures';
import { renderApp } from '../../../test/render-app';

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [null, jest.fn(), jest.fn()],
}));

const ROUTES = readdirSync(path.join(__dirname, '../../../app'), {
  recursive: true,
})
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
const IDS = ['unknown', '%E0%A4%A', 'sample'];
const ODD_PARAMS =
  'id=a&id=b&barcode=%00&need=&allergensOnly=0&premium=1&screen=x';
const LINKS = new Set([
  ...ROUTES.flatMap((route) =>
    IDS.map((id) => `${route.replace(/\[\w+\]/, id)}?${ODD_PARAMS}`),
  ),
  ...IDS.map((id) => `/capture?productId=${id}`),
  `/lookup/${OAT_BAR}`,
]);

describe.each([
  ['before', false],
  ['after', true],
])(
  '%s onboarding, a link shows a screen, stores nothing and unlocks nothing',
  (_, onboarded) => {
    beforeAll(async () => {
      const product = {
        ...sampleProduct(new Date()),
        category: 'en:cereal-bars',
      };
      checkRecord(newRecord(product), { allergensOnly: true });
      await changeSettings({ onboarded });
      AsyncStorage.setItem.mockClear();
    });

    it.each([...LINKS])('%s', async (link) => {
      const call = jest.fn(async () => ({ outcome: 'failed' }));
      renderApp(link, { functions: { call } });

      expect(await screen.findAllByRole('heading')).not.toEqual([]);
      expect(screen.queryByText('Something went wrong')).toBeNull();
      expect(
        screen.queryByText(/Insufficient Data|You have Premium/),
      ).toBeNull();
      expect(call).not.toHaveBeenCalledWith('lookupProduct', expect.anything());
      const written = AsyncStorage.setItem.mock.calls.map(([key]) => key);
      // The roadmap makes the id that its votes go by.
      expect(written.filter((key) => !key.includes('installation'))).toEqual(
        [],
      );
    });
  },
);
