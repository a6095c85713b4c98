import type { LookupSettings } from '@meercart/functions/src/modules/lookup/lookup';
import {
  PROVIDER_LIMITS,
  type Limits,
} from '@meercart/functions/src/modules/upstream/limits';
import { LOOPBACK, PORTS } from '../addresses';

const STAND_IN = `http://${LOOPBACK}:${PORTS.foodDatabases}`;

/** A developer is the only shopper, so one address may spend a whole budget. */
const SOLE_SHOPPER_LIMITS: Limits = Object.fromEntries(
  Object.entries(PROVIDER_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, perAddress: limit.calls },
  ]),
);

export function settingsFor(
  urls: { off: string; offSearch: string; usda: string },
  limits: Limits,
  usdaApiKey = 'DEMO_KEY',
): LookupSettings {
  return {
    openFoodFacts: {
      url: urls.off,
      searchUrl: urls.offSearch,
      contactEmail: 'development',
    },
    usda: { url: urls.usda, apiKey: usdaApiKey },
    limits,
  };
}

/** The stand-in with no limits, unless the environment names other sources. */
export function settingsFromEnvironment(): LookupSettings {
  const {
    OFF_URL: off = `${STAND_IN}/off`,
    OFF_SEARCH_URL: offSearch = `${STAND_IN}/off-search`,
    USDA_URL: usda = `${STAND_IN}/usda`,
    USDA_API_KEY: usdaApiKey,
  } = process.env;
  const isStandIn = new URL(off).port === String(PORTS.foodDatabases);
  return settingsFor(
    { off, offSearch, usda },
    isStandIn ? {} : SOLE_SHOPPER_LIMITS,
    usdaApiKey,
  );
}
