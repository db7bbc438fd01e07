import { forkTemporaryStack } from '../../dev/stack/forkTemporaryStack';

/** Starts a temporary stack, unless PREVIEW_URL names a running `npm run dev`. */
export default async function setUpStack() {
  if (process.env.PREVIEW_URL) return undefined;
  const stack = await forkTemporaryStack();
  process.env.PREVIEW_URL = stack.previewUrl;
  return stack.stop;
}
