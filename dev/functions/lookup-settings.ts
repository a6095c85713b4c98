import type { LookupSettings } from '@meercart/functions/src/modules/lookup/lookup';
import {
  PROVIDER_LIMITS,
  type Limits,
} from '@meercart/functions/src/modules/upstream/limits';
import { LOOPBACK, PORTS } from '../addresses';

/** A developer is the only shopper, so one address may spend a whole budget. */
const SOLE_SHOPPER_LIMITS: Limits = Object.fromEntries(
  Object.entries(PROVIDER_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, perAddress: limit.calls },
  ]),
);

export function standInUrls(port = PORTS.foodDatabases) {
  const url = `http://${LOOPBACK}:${port}`;
  return {
    off: `${url}/off`,
    offSearch: `${url}/off-search`,
    usda: `${url}/usda`,
  };
}

export function settingsFor(
  urls: ReturnType<typeof standInUrls>,
  limits: Limits,
  {
    USDA_API_KEY = 'DEMO_KEY',
    CONTACT_EMAIL = 'development',
  }: NodeJS.ProcessEnv = {},
): LookupSettings {
  return {
    openFoodFacts: {
      url: urls.off,
      searchUrl: urls.offSearch,
      contactEmail: CONTACT_EMAIL,
    },
    usda: { url: urls.usda, apiKey: USDA_API_KEY },
    limits,
  };
}

/** The stand-in with no limits, unless the environment names other sources. */
export function settingsFromEnvironment(): LookupSettings {
  const standIn = standInUrls();
  const {
    OFF_URL: off = standIn.off,
    OFF_SEARCH_URL: offSearch = standIn.offSearch,
    USDA_URL: usda = standIn.usda,
  } = process.env;
  const isStandIn = new URL(off).port === String(PORTS.foodDatabases);
  return settingsFor(
    { off, offSearch, usda },
    isStandIn ? {} : SOLE_SHOPPER_LIMITS,
    process.env,
  );
}
