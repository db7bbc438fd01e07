import { setSubscriptionStatus } from '../../services/accounts/subscriptionStatus';
import type { Cli } from '../cli';
import { LAST_DAY_OPTION, type LastDayOptions } from '../lastDayOption';

const SUBCOMMANDS = [
  {
    name: 'suspend',
    status: 'suspended',
    description: 'Pause the monthly fee and refuse car park entries',
  },
  {
    name: 'resume',
    status: 'active',
    description: 'Make a suspended or closed subscription active again',
  },
  {
    name: 'close',
    status: 'closed',
    description: 'End the contract. The customer can still read invoices.',
  },
] as const;

export function registerSubscriptionCommands(cli: Cli): void {
  const group = cli.program
    .command('subscription')
    .description('Suspend, resume or close a subscription');

  for (const { name, status, description } of SUBCOMMANDS) {
    const command = group
      .command(name)
      .argument('<customer>', 'customer reference or email')
      .description(description)
      .action((customer: string, { lastDay }: LastDayOptions) =>
        cli.runMutation(async context => ({
          'subscriptions changed': Number(
            await setSubscriptionStatus(context, customer, status, lastDay)
          ),
        }))
      );
    if (status !== 'active') command.addOption(LAST_DAY_OPTION);
  }
}
