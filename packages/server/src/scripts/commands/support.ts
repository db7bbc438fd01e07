import { dateSchema, getParisDateRange, parseInput } from '@voiela/shared';
import * as yup from 'yup';
import { getAttachmentByReference } from '../../services/support/attachments';
import { formatParisDateTime } from '../../services/support/formatParisDateTime';
import { listRecentSuggestions } from '../../services/support/suggestions';
import { listRecentTickets } from '../../services/support/tickets';
import type { Cli } from '../cli';
import { escapeTerminalText } from '../escapeTerminalText';
import { saveOutputFile } from '../saveOutputFile';

const listOptionsSchema = yup.object({
  since: dateSchema.optional(),
  limit: yup.number().integer().min(1).max(10_000).required(),
});

function parseListOptions(options: unknown): { since: Date; limit: number } {
  const { since, limit } = parseInput(listOptionsSchema, options);
  return {
    since: since ? getParisDateRange(since, since).start : new Date(0),
    limit,
  };
}

function addListCommand(cli: Cli, name: string) {
  return cli.program
    .command(name)
    .description(`List ${name}, newest first, in Paris time`)
    .option('--since <date>', 'first day to include, as YYYY-MM-DD')
    .option('--limit <count>', 'maximum number to list', '50');
}

/** Indents `text`, so that a user's line cannot imitate another entry's heading. */
function printEntry(
  cli: Cli,
  headingParts: (string | null)[],
  text: string
): void {
  const lines = [
    headingParts.filter(Boolean).join(' | '),
    ...text.split('\n').map(line => `    ${line}`),
    '',
  ];
  for (const line of lines) cli.printLine(escapeTerminalText(line));
}

export function registerSupportCommands(cli: Cli): void {
  addListCommand(cli, 'tickets').action((options: unknown) =>
    cli.runQuery(async ({ db }) => {
      const { since, limit } = parseListOptions(options);
      const tickets = await listRecentTickets(db, since, limit);
      for (const ticket of tickets) {
        const headingParts = [
          ticket.reference,
          formatParisDateTime(ticket.createdAt),
          ticket.customerRef ?? 'visitor',
          ticket.email,
          ticket.mailedAt ? 'mailed' : 'mail pending',
          ticket.attachmentMimeType,
          ticket.charge && `disputes ${ticket.charge.id}`,
        ];
        printEntry(
          cli,
          headingParts,
          `Subject: ${ticket.subject}\n${ticket.message}`
        );
      }
      return { 'tickets listed': tickets.length };
    })
  );

  addListCommand(cli, 'suggestions').action((options: unknown) =>
    cli.runQuery(async ({ db }) => {
      const { since, limit } = parseListOptions(options);
      const suggestions = await listRecentSuggestions(db, since, limit);
      for (const { createdAt, customerRef, text } of suggestions) {
        printEntry(
          cli,
          [formatParisDateTime(createdAt), customerRef ?? 'visitor'],
          text
        );
      }
      return { 'suggestions listed': suggestions.length };
    })
  );

  cli.program
    .command('save-attachment')
    .description("Save a ticket's attachment, named after its reference")
    .argument('<reference>', 'the ticket, such as SC-100001')
    .argument('[directory]', 'an existing output directory', '.')
    .action((reference: string, outputDirectory: string) =>
      cli.runQuery(async ({ db }) => {
        const { filename, content } = await getAttachmentByReference(
          db,
          reference
        );
        return saveOutputFile(cli, outputDirectory, filename, content);
      })
    );
}
