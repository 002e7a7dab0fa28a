// Exports the browser preview that the end-to-end tests open.
import { exportApp, PREVIEW_API_HOST, PREVIEW_DIRECTORY } from './expo';
import { runScript } from './processes';

runScript((signal) =>
  exportApp(
    ['--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev'],
    `http://${PREVIEW_API_HOST}`,
    signal,
  ),
);
