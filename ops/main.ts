import { program } from 'commander';

import { Refusal } from '@/core/aviation/refusal';

import { addArchiveCommand } from './commands/archive';
import { refuseEmptyValues } from './commands/arguments';
import { addBoardCommand } from './commands/board';
import { addChartCommands } from './commands/chart';
import { addCheckCommand } from './commands/check';
import { addFlightCommands } from './commands/flights';
import { addMinimaCommands } from './commands/minima';
import { addNoticeCommands } from './commands/notice';
import { addPlaceCommand } from './commands/place';
import { addPublishCommand } from './commands/publish';
import { addReportCommand } from './commands/report';
import { addRosterCommand } from './commands/roster';
import { examples } from './commands/run';
import { addStatusCommand } from './commands/status';
import { addUserCommands } from './commands/user';
import { printFailure } from './output/terminal';

const SIGN_IN_HELP = `
Every command but check signs in as an ops user, with CHOCKS_PROJECT_ID, CHOCKS_API_KEY,
CHOCKS_EMAIL and CHOCKS_PASSWORD from the environment. The exit code is 1 if anything failed.`;

program
  .name('ops')
  .description('Publish flights and briefings to Chocks, and read what crews send back.')
  .option('--json', 'print JSON for scripts instead of tables')
  .hook('preAction', (_, command) => refuseEmptyValues(command))
  .configureHelp({ showGlobalOptions: true })
  .addHelpText('after', SIGN_IN_HELP)
  .addHelpText('after', examples('publish CK101.eff --crew anna@example.com', 'status', 'help report'));

addPublishCommand(program);
addCheckCommand(program);
addBoardCommand(program);
addStatusCommand(program);
addPlaceCommand(program);
addReportCommand(program);
addArchiveCommand(program);
addRosterCommand(program);
addFlightCommands(program);
addChartCommands(program);
addNoticeCommands(program);
addMinimaCommands(program);
addUserCommands(program);

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof Refusal)) throw error;
  printFailure(error.message);
});
