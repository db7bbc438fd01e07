// A loopback SMTP server that keeps what it receives.

import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  url: string;
  messages: Email[];
  /** While false, connections are refused, as in an outage. */
  isAvailable: boolean;
  stop: () => Promise<void>;
}

export async function startSmtpInbox(): Promise<SmtpInbox> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      callback(inbox.isAvailable ? null : new Error('Service unavailable'));
    },
    onData(stream, _session, callback) {
      buffer(stream)
        .then(content => PostalMime.parse(content))
        .then(message => {
          inbox.messages.push(message);
          callback();
        }, callback);
    },
  });
  // A client that disconnects mid-session emits an error.
  server.on('error', () => {});
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));

  const inbox: SmtpInbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages: [],
    isAvailable: true,
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
  return inbox;
}
