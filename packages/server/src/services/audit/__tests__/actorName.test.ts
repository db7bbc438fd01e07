import { userInfo } from 'node:os';
import { expect, test, vi } from 'vitest';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { listAuditRows } from '../listAuditRows';
import { runAudited } from '../runAudited';

vi.mock('node:os', { spy: true });
const { context } = await startSuiteServer();

test('audits a command whose uid has no passwd entry', async () => {
  vi.stubEnv('SUDO_USER', undefined);
  vi.mocked(userInfo).mockImplementationOnce(() => {
    throw new Error('uv_os_get_passwd returned ENOENT');
  });
  await runAudited(context, ['invite'], () => Promise.resolve({}));
  expect(await listAuditRows(context.db, 1)).toMatchObject([
    { actor: `uid ${process.getuid()}`, status: 'succeeded' },
  ]);
});
