import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, test } from 'vitest';
import { z } from 'zod';
import { createFunctionsClient } from './functions-client';

const ANSWER = [200, '{"ok":true,"data":7}'];
const refusal = (status, code) => [
  status,
  JSON.stringify({ ok: false, error: { code, message: '' } }),
];

/** Calls a server that gives these replies in turn, and then the last one for ever. */
async function callAgainst(replies, options = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    const [status, body] = replies[requests.length] ?? replies.at(-1);
    requests.push(request.headers);
    if (status === 0) request.socket.destroy();
    else response.writeHead(status).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createFunctionsClient(
    `http://127.0.0.1:${server.address().port}`,
  );
  const result = await client.call('f', {
    body: {},
    replySchema: z.number(),
    ...options,
  });
  server.close();
  return { result, requests };
}

describe.concurrent('calling a function', () => {
  test('sends the token as a bearer header, and unwraps the answer', async ({
    expect,
  }) => {
    const { result, requests } = await callAgainst([ANSWER], {
      idToken: 'abc',
    });
    expect(result).toEqual({ outcome: 'answered', data: 7 });
    expect(requests[0].authorization).toBe('Bearer abc');
  });

  test('recovers on the third attempt, and reports each one', async ({
    expect,
  }) => {
    const attempts = [];
    const { result } = await callAgainst(
      [[0], refusal(429, 'rate_limited'), ANSWER],
      {
        onRetry: (attempt) => attempts.push(attempt),
      },
    );
    expect(result.outcome).toBe('answered');
    expect(attempts).toEqual([2, 3]);
  });

  test('takes the function’s own "not found" as final', async ({ expect }) => {
    const { result, requests } = await callAgainst([refusal(404, 'not_found')]);
    expect(result).toEqual({ outcome: 'refused', code: 'not_found' });
    expect(requests).toHaveLength(1);
  });

  test('takes anyone else’s 404 as a failure, after two retries', async ({
    expect,
  }) => {
    const { result, requests } = await callAgainst([
      [404, '<h1>Not Found</h1>'],
    ]);
    expect(result).toEqual({ outcome: 'failed' });
    expect(requests).toHaveLength(3);
  });

  test('takes a captive portal’s page as a failure', async ({ expect }) => {
    const { result } = await callAgainst([[200, '<h1>Sign in to Wi-Fi</h1>']]);
    expect(result).toEqual({ outcome: 'failed' });
  });

  test('stops retrying when it is cancelled', async ({ expect }) => {
    const control = new AbortController();
    const { result, requests } = await callAgainst([[503, '']], {
      signal: control.signal,
      onRetry: () => control.abort(),
    });
    expect(result).toEqual({ outcome: 'cancelled' });
    expect(requests).toHaveLength(1);
  });
});
