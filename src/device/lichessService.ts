import * as z from 'zod';

import type { AnalysisService } from '../services/analysis';
import { runWithTimeout } from './runWithTimeout';

export const LICHESS_IMPORT_URL = 'https://lichess.org/api/import';

const REQUEST_TIMEOUT_MS = 10_000;

const replySchema = z.object({ url: z.string().startsWith('https://lichess.org/') });

interface LichessOptions {
  fetch: typeof fetch;
  importUrl: string;
  appVersion: string;
}

export function createLichessService({
  fetch,
  importUrl,
  appVersion,
}: LichessOptions): AnalysisService {
  async function postGame(pgn: string, signal: AbortSignal): Promise<string> {
    const response = await fetch(importUrl, {
      method: 'POST',
      headers: {
        // Without this header, the reply is a redirect to an HTML page.
        Accept: 'application/json',
        'Content-Type': 'application/x-www-form-urlencoded',
        'User-Agent': `ChessClockGameDiary/${appVersion}`,
      },
      body: new URLSearchParams({ pgn }).toString(),
      credentials: 'omit',
      signal,
    });
    if (!response.ok) {
      throw new Error(`POST ${importUrl} returned status ${response.status}`);
    }
    return replySchema.parse(await response.json()).url;
  }

  return {
    importGame: (pgn) => runWithTimeout(REQUEST_TIMEOUT_MS, (signal) => postGame(pgn, signal)),
  };
}
