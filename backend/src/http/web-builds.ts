import { extname } from 'node:path';
import compression from 'compression';
import { Router, static as serveStatic } from 'express';
import { APP_BUILD, CONSOLE_BUILD } from '../config/paths';

/** Their file names carry a hash of the content. */
const HASHED_FOLDERS = ['/assets', '/_expo'];

function singlePageApp(root: string): Router {
  const router = Router().use(compression());
  for (const folder of HASHED_FOLDERS) {
    router.use(folder, serveStatic(root + folder, { immutable: true, maxAge: '1y' }));
  }
  return router.use(serveStatic(root)).get('/*screen', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root });
  });
}

export function webBuilds(): Router {
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', singlePageApp(APP_BUILD))
    .use('/console', singlePageApp(CONSOLE_BUILD));
}
