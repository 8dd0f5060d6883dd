import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { launchChromium } from '../../scripts/chromium';
import type { PdfSource } from '../../src/types/filesServices';
import { startFakeDrive } from '../drive/server/fakeDrive';
import { FAKE_DRIVE_PATH, PDF_PATH } from './paths';

const DRIVE_DIRECTORY = path.join(__dirname, '../.drive');
const POINTS_PER_INCH = 72;

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

/** Stands in for expo-print. The dev server is open to the local network, so the page can load nothing. */
async function sendPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { html, widthPoints, heightPoints } = (await json(request)) as PdfSource;
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const pdf = await page.pdf({
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
    });
    response.end(pdf);
  } finally {
    await browser.close();
  }
}

function forwardRequest(request: IncomingMessage, response: ServerResponse, url: string): void {
  const forwarded = sendRequest(url, { method: request.method, headers: request.headers }, (answer) => {
    answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers));
  });
  forwarded.on('error', () => response.destroy());
  response.on('close', () => forwarded.destroy());
  request.pipe(forwarded);
}

/** Starts the fake Drive, and adds it and PDF printing to the dev server, where a phone can reach them. */
export function addDevRoutes(metroMiddleware: Middleware): Middleware {
  const fakeDrive = startFakeDrive(DRIVE_DIRECTORY);
  return (request, response, next) => {
    const { url = '' } = request;
    const sendError = (error: Error) => response.writeHead(500).end(error.message);
    if (url.startsWith(`${FAKE_DRIVE_PATH}/`)) {
      const drivePath = url.slice(FAKE_DRIVE_PATH.length);
      fakeDrive.then((drive) => forwardRequest(request, response, drive.url + drivePath)).catch(sendError);
    } else if (url === PDF_PATH) {
      sendPdf(request, response).catch(sendError);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
