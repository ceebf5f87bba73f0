import { Command } from 'commander';
import { version } from '../../../../package.json';
import { checkCommand } from './commands/check';
import { cityCommand } from './commands/city';
import { customerCommand } from './commands/customer';
import { demoCommand } from './commands/demo';
import { driverCommand } from './commands/driver';
import { operatorCommand } from './commands/operator';
import { orderCommand } from './commands/order';
import { paymentCommand } from './commands/payment';
import { regionCommand } from './commands/region';
import { reportCommand } from './commands/report';
import { serveCommand } from './commands/serve';

const settingsHelp = `
Settings, from the environment:
  PORT               the port to listen on (3000)
  DATA_DIR           the folder for regions and the embedded database (.data)
  DATABASE_URL       a PostgreSQL database, in place of the embedded one
  SMS_WEBHOOK_URL    where serve POSTs {phone, text} to send a sign-in code
  SMS_COUNTRIES      where codes may go, such as FI,LT,EE (the EEA)
  TRUSTED_PROXIES    how many proxies add to X-Forwarded-For (the private ones)
  RATE_LIMIT_FACTOR  multiplies the limits for each user and address (1)
  LOG_LEVEL          debug, info, warn, error or silent
  PAYPAL_CLIENT_ID, PAYPAL_CLIENT_SECRET, PAYPAL_WEBHOOK_ID and PUBLIC_URL
                     together turn on cards, Apple Pay and PayPal`;

/** Added commands inherit no settings. */
function hintAtHelp(command: Command): Command {
  command.commands.forEach(hintAtHelp);
  return command.showHelpAfterError('Add --help for usage.');
}

export const createProgram = (): Command =>
  hintAtHelp(
    new Command('cargo-ride')
      .description('Run and operate a Cargo Transport Ride service')
      .version(version)
      .addCommand(demoCommand())
      .addCommand(serveCommand())
      .addCommand(operatorCommand())
      .addCommand(regionCommand())
      .addCommand(cityCommand())
      .addCommand(driverCommand())
      .addCommand(customerCommand())
      .addCommand(orderCommand())
      .addCommand(paymentCommand())
      .addCommand(reportCommand())
      .addCommand(checkCommand())
      .addHelpText('after', settingsHelp),
  );
