// The worker's entry point when the server runs from source: a worker thread
// does not inherit the main thread's TypeScript loader.

import { register } from 'tsx/esm/api';

register();
const { default: renderDocument } = await import('./renderDocument.ts');

export default renderDocument;
