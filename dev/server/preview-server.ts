import express, { json, type RequestHandler } from 'express';
import type { Server } from 'node:http';
import * as v from 'valibot';

import { DIAGNOSTICS_ROUTE, PRINT_ROUTE } from '../helper-routes';
import { CHROMIUM_MISSING_MESSAGE, findChromium } from './chromium';
import { printPdf } from './print-pdf';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const PORT = Number(process.env.PORT || 8081);
export const PREVIEW_URL = `http://localhost:${PORT}`;

const printRequestSchema = v.object({ html: v.string(), width: v.number(), height: v.number() });

/** Rejects a foreign `Host` header, which is how DNS rebinding reaches a loopback server. */
const requireLoopbackHost: RequestHandler = (request, response, next) => {
  if (['localhost', LOOPBACK_ADDRESS].includes(request.hostname)) next();
  else response.sendStatus(403);
};

const handlePrint: RequestHandler = async (request, response) => {
  if (v.is(printRequestSchema, request.body))
    response.type('pdf').send(await printPdf(request.body));
  else response.sendStatus(400);
};

const handleDiagnostics: RequestHandler = (request, response) => {
  console.log('Diagnostic report:', JSON.stringify(request.body));
  response.sendStatus(204);
};

/** Serves the helper routes on `PORT`, and passes every other request to `appHandlers`. */
export function startPreviewServer(...appHandlers: RequestHandler[]): Server {
  return express()
    .use(requireLoopbackHost)
    .post(PRINT_ROUTE, json({ limit: '300mb' }), handlePrint)
    .post(DIAGNOSTICS_ROUTE, json(), handleDiagnostics)
    .use(...appHandlers)
    .listen(PORT, LOOPBACK_ADDRESS, (error) => {
      if (error) {
        console.error(`Cannot listen on port ${PORT} (${error.message}). Set PORT to a free port.`);
        process.exit(1);
      }
      console.log(`\nLeeward is running at ${PREVIEW_URL}`);
      console.log(
        `Sample logs: ${PREVIEW_URL}/?sample=six-months and ${PREVIEW_URL}/?sample=large\n`,
      );
      if (!findChromium()) console.warn(`PDF export is unavailable. ${CHROMIUM_MISSING_MESSAGE}`);
    });
}
