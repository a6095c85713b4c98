import type { Limit, Refusals } from './conditions';

const startOfClockMinute = (now: number) => now - (now % 60_000);

export const OFF_READS: Limit = { calls: 15, windowStart: startOfClockMinute };

/** Search-a-licious publishes no limit, so it draws on this one too. */
export const OFF_SEARCHES: Limit = {
  calls: 10,
  windowStart: startOfClockMinute,
};

const htmlPage = (title: string) =>
  `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`;

/** Both are HTML pages, with no `Retry-After`. */
export const OFF_REFUSALS: Refusals = {
  down: (response) =>
    response.status(503).send(htmlPage('Page temporarily unavailable')),
  rateLimited: (response) =>
    response.status(429).send(htmlPage('Too many requests')),
};
