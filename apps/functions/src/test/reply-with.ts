import { onTestFinished, vi } from 'vitest';

/** Answers every `fetch` of this test with one reply, and collects the requests. */
export function replyWith(status: number, body: string | object): Request[] {
  const requests: Request[] = [];
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    requests.push(new Request(url, init));
    return Promise.resolve(new Response(text, { status }));
  });
  onTestFinished(() => spy.mockRestore());
  return requests;
}
