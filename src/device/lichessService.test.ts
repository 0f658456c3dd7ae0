import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createLichessService } from './lichessService';

const PGN = '[White "Zoë & Ana"]\n[TimeControl "180+2"]\n\n1. e4 { [%clk 0:03:00] } 1-0';
const GAME_URL = 'https://lichess.org/R6iLjwz5';
const VALID_REPLY = JSON.stringify({ id: 'R6iLjwz5', url: GAME_URL });

let server;

/** Starts a loopback server, and returns a client for it with the requests that it receives. */
async function startServer(sendReply) {
  const requests = [];
  server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, body: await readText(request) });
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const importUrl = `http://127.0.0.1:${server.address().port}/api/import`;
  return { requests, service: createLichessService({ fetch, importUrl, appVersion: '1.2.3' }) };
}

afterEach(async () => {
  jest.useRealTimers();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it('resolves to the URL of the imported game', async () => {
  const { service } = await startServer((response) => response.end(VALID_REPLY));

  expect(await service.importGame(PGN)).toBe(GAME_URL);
});

it('sends the PGN as the only form field', async () => {
  const { service, requests } = await startServer((response) => response.end(VALID_REPLY));

  await service.importGame(PGN);

  expect([...new URLSearchParams(requests[0].body)]).toEqual([['pgn', PGN]]);
});

it('sends the method and headers that the API requires', async () => {
  const { service, requests } = await startServer((response) => response.end(VALID_REPLY));

  await service.importGame(PGN);

  expect(requests[0]).toMatchObject({
    method: 'POST',
    headers: {
      accept: 'application/json',
      'content-type': 'application/x-www-form-urlencoded',
      'user-agent': 'ChessClockGameDiary/1.2.3',
    },
  });
});

it.each([400, 429, 500, 503])('rejects status %i', async (status) => {
  const { service } = await startServer((response) => response.writeHead(status).end(VALID_REPLY));

  await expect(service.importGame(PGN)).rejects.toThrow(`status ${status}`);
});

it.each(['', '<!DOCTYPE html>', '{"id":"R6iL'])('rejects the malformed reply %j', async (body) => {
  const { service } = await startServer((response) => response.end(body));

  await expect(service.importGame(PGN)).rejects.toMatchObject({ name: 'SyntaxError' });
});

it.each([
  undefined,
  'https://example.com/R6iLjwz5',
  'https://lichess.org.example.com/R6iLjwz5',
  'https://lichess.org@example.com/',
  'http://lichess.org/R6iLjwz5',
])('rejects a reply whose url is %s', async (url) => {
  const { service } = await startServer((response) => response.end(JSON.stringify({ url })));

  await expect(service.importGame(PGN)).rejects.toMatchObject({ issues: [{ path: ['url'] }] });
});

it('rejects when the connection is reset', async () => {
  const { service } = await startServer((response) => response.destroy());

  await expect(service.importGame(PGN)).rejects.toThrow('fetch failed');
});

describe('timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  it('accepts a reply after 9,999 ms', async () => {
    const { service } = await startServer((response) => {
      jest.advanceTimersByTime(9_999);
      response.end(VALID_REPLY);
    });

    expect(await service.importGame(PGN)).toBe(GAME_URL);
  });

  it('rejects after 10,000 ms without a reply', async () => {
    const { service } = await startServer(() => jest.advanceTimersByTime(10_000));

    await expect(service.importGame(PGN)).rejects.toThrow('timeoutMs 10000');
  });
});
