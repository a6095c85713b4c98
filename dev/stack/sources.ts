import { LOOPBACK, PORTS } from '../addresses';
import type { Listing } from '../food-databases/listing';
import { startFoodDatabases } from '../food-databases/server';
import { STOCK } from '../food-databases/stock';

const LIVE_SOURCES = {
  OFF_URL: 'https://world.openfoodfacts.org',
  OFF_SEARCH_URL: 'https://search.openfoodfacts.org',
  USDA_URL: 'https://api.nal.usda.gov',
  USDA_API_KEY: 'DEMO_KEY',
};

/** Points the dev functions at the real databases, or wherever the shell's variables say. */
export function chooseLiveSources(): void {
  for (const [name, value] of Object.entries(LIVE_SOURCES)) {
    process.env[name] ||= value;
  }
}

/** Starts the stand-in and points the dev functions at it, whatever the shell's variables say. */
export async function startStandInSources(
  host = LOOPBACK,
  extraListings: Listing[] = [],
): Promise<void> {
  const { urls } = await startFoodDatabases({
    host,
    port: PORTS.foodDatabases,
    listings: [...STOCK, ...extraListings],
  });
  Object.assign(process.env, {
    OFF_URL: urls.off,
    OFF_SEARCH_URL: urls.offSearch,
    USDA_URL: urls.usda,
    USDA_API_KEY: 'any',
  });
}
