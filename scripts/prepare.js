// npm runs `prepare` when it packs, when it installs from a git URL, and after every install in a
// checkout. Only the first two need the web app built.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT, installed } from './tools.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isInstalledElsewhere = path.resolve(project) !== ROOT;

if (command === 'pack' || isInstalledElsewhere) {
  // With --global, npm leaves out the packages that a git dependency needs to build itself.
  if (!existsSync(installed('expo'))) {
    console.error(
      'The web app cannot be built without its packages. In a checkout, run `npm ci` first.\n' +
        'To install globally from git, run `npm pack <git URL>` and then install that file.',
    );
    process.exit(1);
  }
  // The package takes the build from app/dist.
  delete process.env.WEB_ROOT;
  await import('./build-web.js');
}
