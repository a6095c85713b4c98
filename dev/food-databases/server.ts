import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { createConditions } from './conditions';
import { controlRoutes } from './control-routes';
import type { Listing } from './listing';
import { toOffProduct } from './off-product';
import { offRoutes } from './off-routes';
import { offSearchRoutes } from './off-search-routes';
import { pictureRoutes } from './picture-routes';
import { STOCK } from './stock';
import { usdaRoutes } from './usda-routes';

interface Options {
  host?: string;
  /** Any free port by default. */
  port?: number;
  listings?: Listing[];
}

const explainBadInput: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (!(error instanceof z.ZodError)) return next(error);
  response.status(400).type('text').send(z.prettifyError(error));
};

export type FoodDatabases = Awaited<ReturnType<typeof startFoodDatabases>>;

/** Stands in for Open Food Facts and USDA FoodData Central, in their own wire formats. */
export async function startFoodDatabases({
  host = '127.0.0.1',
  port = 0,
  listings = STOCK,
}: Options = {}) {
  const app = express();
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;

  const conditions = createConditions();
  const popularFirst = listings.toSorted((a, b) => b.scans - a.scans);
  const offListings = popularFirst.filter(({ origin }) => origin === 'off');
  const usdaListings = popularFirst.filter(({ origin }) => origin === 'usda');
  const offProducts = offListings.map((listing) =>
    toOffProduct(listing, `${url}/images`),
  );

  app
    .use(express.json())
    .use('/off', offRoutes(offProducts, conditions))
    .use('/off-search', offSearchRoutes(offProducts, conditions))
    .use('/usda', usdaRoutes(usdaListings, conditions))
    .use('/images', pictureRoutes(offListings))
    .use('/control', controlRoutes(conditions))
    .use(explainBadInput);

  return {
    url,
    urls: {
      off: `${url}/off`,
      offSearch: `${url}/off-search`,
      usda: `${url}/usda`,
    },
    behave: conditions.behave,
    report: conditions.report,
    reset: conditions.reset,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
