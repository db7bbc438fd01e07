import { startIsolatedServer } from '@voiela/server/src/__tests__/support/testServer';
import { startJobWorker } from '@voiela/server/src/jobs/worker';
import { enqueueJob } from '@voiela/server/src/services/queue/enqueueJob';
import { expect, onTestFinished, test } from 'vitest';
import {
  expectMailsSentOnce,
  listMailJobs,
  requestMail,
} from '../support/jobQueue';
import { startTcpServer } from '../support/tcpServers';
import { waitUntil } from '../support/waitUntil';

async function startWithSmtpServer(onConnection) {
  const smtpServer = await startTcpServer(onConnection);
  const server = await startIsolatedServer({
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
  });
  return { server, smtpServer };
}

function refuseRecipient(socket) {
  socket.write('220 Ready\r\n');
  socket.on('data', line =>
    socket.write(line.includes('RCPT') ? `550 ${line}` : '250 OK\r\n')
  );
}

test.each([
  ['closes the connection', socket => socket.end('220 Ready\r\n')],
  ['answers in HTTP', socket => socket.end('HTTP/1.1 200 OK\r\n\r\n')],
  ['answers with NUL bytes', socket => socket.end('\0\0\xff\r\n')],
  ['refuses the recipient', refuseRecipient],
])(
  'a mail is sent again after a server that %s',
  async (_name, onConnection) => {
    const { server } = await startWithSmtpServer(onConnection);
    const email = await requestMail(server);
    await server.runQueuedJobs();

    server.context.config.SMTP_URL = server.inbox.url;
    await server.runQueuedJobs();
    await expectMailsSentOnce(server, [email]);
  }
);

test('the queue does not store an SMTP error that quotes the recipient', async () => {
  const { server } = await startWithSmtpServer(refuseRecipient);
  const email = await requestMail(server);
  await server.runQueuedJobs();
  const [job] = await listMailJobs(server);
  expect(job.last_error).not.toContain(email);
});

test('a mail server that hangs delays no other job', async () => {
  const { server, smtpServer } = await startWithSmtpServer(() => {});
  const { config, db, pool } = server.context;
  for (let index = 0; index < 6; index++) await requestMail(server);
  await enqueueJob(db, 'delete_expired_credentials', {});

  const worker = startJobWorker(server.context);
  onTestFinished(() => {
    config.SMTP_URL = server.inbox.url;
    smtpServer.closeConnections();
    return worker.stop();
  });
  await waitUntil(() => smtpServer.sockets.size === 4);
  await waitUntil(async () => {
    const { rowCount } = await pool.query(
      `select from graphile_worker.jobs where task_identifier = 'delete_expired_credentials'`
    );
    return rowCount === 0;
  });
  const mailJobs = await listMailJobs(server);
  expect(mailJobs.filter(job => job.last_error)).toEqual([]);
});
