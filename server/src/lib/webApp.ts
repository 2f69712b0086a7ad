import path from 'node:path';

import express, { type Router } from 'express';
import serveCompressed from 'express-static-gzip';

const CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves the exported web app, using the Brotli and gzip copies that the build writes. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = express.Router();
  router.use(
    serveCompressed(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders(response, filePath) {
          const isImmutable = CONTENT_HASH.test(path.basename(filePath));
          response.setHeader(
            'Cache-Control',
            isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  // A path without a file extension is a route of the single-page app.
  router.get(/^[^.]*$/, (_request, response) => {
    response.setHeader('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
