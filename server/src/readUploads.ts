import {sumOf} from '@draybook/domain';
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {HttpProblem} from './http/problems';
import {knownFrom} from './imports/knownFrom';
import {previewOf, writesOf} from './imports/planFile';
import {memoryFor} from './imports/process/limits';
import {guardMemory} from './imports/process/memoryGuard';
import type {Answer, Job, Page, Request, Results} from './imports/process/messages';

/** The entry of the process that reads uploads. It has neither the database nor the settings. */

// Node 20 reads Windows-1252 as Latin-1, which loses € and curly quotes.
Object.assign(globalThis, {TextDecoder});

const memory = guardMemory();
const received: Page[] = [];

async function answerTo(job: Job, wants: keyof Results, pages: Page[]): Promise<Answer> {
  memory.allow(
    memoryFor(
      job.bytes.length,
      sumOf(pages, page => page.json.length),
    ),
  );
  try {
    return {result: await (wants === 'preview' ? previewOf : writesOf)(job, knownFrom(pages))};
  } catch (error) {
    if (!(error instanceof HttpProblem)) return {failure: error};
    return {problem: [error.statusCode, error.code, error.message, error.details]};
  }
}

process.on('message', async (request: Request) => {
  if ('page' in request) received.push(request.page);
  else process.send?.(await answerTo(request.job, request.wants, received.splice(0)));
});
process.send?.('ready');
