import { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Conditions, Limit, Refusals } from './conditions';
import type { Listing } from './listing';
import { countSchema, pageOf } from './paging';
import { createTextSearch } from './text-search';

const FIRST_FDC_ID = 2_900_000;
const HOURLY: Limit = { calls: 1000, windowStart: (now) => now - 3_600_000 };

const criteriaSchema = z.object({
  query: z.string().default(''),
  pageNumber: countSchema.default(1),
  pageSize: countSchema.max(200).default(50),
});
const postedCriteriaSchema = criteriaSchema.extend({
  dataType: z.array(z.string()).optional(),
});

// The gateway and FoodData Central behind it each have their own shape of error.
const gatewayError = (code: string, message: string) => ({
  error: { code, message },
});

const fail = (response: Response, status: number, error: string) =>
  response.status(status).json({
    timestamp: new Date().toISOString(),
    status,
    error,
    path: '/portal-data/api/v1/foods/search',
  });

const REFUSALS: Refusals = {
  down: (response) => fail(response, 503, 'Service Unavailable'),
  rateLimited: (response) =>
    response
      .status(429)
      .set('Retry-After', '3600')
      .json(gatewayError('OVER_RATE_LIMIT', 'The rate limit was exceeded.')),
};

const requireKey: RequestHandler = (request, response, next) => {
  if (request.get('X-Api-Key') || request.query.api_key) return next();
  response
    .status(403)
    .json(gatewayError('API_KEY_MISSING', 'No api_key was supplied.'));
};

/** FoodData Central's search, which is also its only way to find a barcode. */
export function usdaRoutes(listings: Listing[], { gate }: Conditions): Router {
  const search = createTextSearch(listings.map(toFood), {
    text: (food) => [
      food.description,
      food.brandName,
      food.ingredients,
      food.gtinUpc,
    ],
    description: (food) => [food.description],
    brandName: (food) => [food.brandName],
    foodCategory: (food) => [food.foodCategory],
    gtinUpc: (food) => [food.gtinUpc],
  });

  return Router().all(
    '/fdc/v1/foods/search',
    requireKey,
    gate('usda', HOURLY, REFUSALS),
    (request, response) => {
      const { data: criteria } =
        request.method === 'POST'
          ? postedCriteriaSchema.safeParse(request.body)
          : criteriaSchema.safeParse(request.query);
      if (!criteria) return fail(response, 400, 'Bad Request');
      const matches = search(criteria.query);
      if (!matches) return fail(response, 500, 'Internal Server Error');
      return response.json({
        totalHits: matches.length,
        currentPage: criteria.pageNumber,
        totalPages: Math.ceil(matches.length / criteria.pageSize),
        foodSearchCriteria: criteria,
        foods: pageOf(matches, criteria.pageNumber, criteria.pageSize),
      });
    },
  );
}

function toFood(listing: Listing, position: number) {
  return {
    fdcId: FIRST_FDC_ID + position,
    description: listing.name ?? '',
    dataType: 'Branded',
    gtinUpc: listing.barcode.padStart(12, '0'),
    publishedDate: listing.updatedOn,
    modifiedDate: listing.updatedOn,
    brandOwner: listing.brand ?? undefined,
    brandName: listing.brand?.toUpperCase(),
    ingredients: listing.ingredientsText ?? undefined,
    foodCategory: listing.category ?? undefined,
    marketCountry: 'United States',
    dataSource: 'LI',
    foodNutrients: [],
  };
}
