import { createRequire } from 'node:module';
import { canonicalBarcode } from '@meercart/shared';
import { renderAsync } from '@resvg/resvg-js';
import { Router } from 'express';
import type { Listing } from './listing';
import { drawPack } from './pack-picture';

const WIDTHS = new Map([
  ['100', 100],
  ['200', 200],
  ['400', 400],
  ['full', 1600],
]);

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf',
);

/** Pack pictures in Open Food Facts' sizes, as bitmaps because a phone's `Image` draws no SVG. */
export function pictureRoutes(listings: Listing[]): Router {
  const byCode = new Map(
    listings.map((listing) => [canonicalBarcode(listing.barcode), listing]),
  );

  return Router().get(
    '/:code/front_:lang.1.:size.jpg',
    async ({ params }, response, next) => {
      const listing = byCode.get(params.code);
      const width = WIDTHS.get(params.size);
      if (!listing?.pack || !width) return next();
      const picture = await renderAsync(drawPack(listing.pack, listing), {
        fitTo: { mode: 'width', value: width },
        font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
      });
      response
        .type('png')
        .set('Cache-Control', 'max-age=3600')
        .send(picture.asPng());
    },
  );
}
