// npm runs `prepare` when it packs, when it installs from a git URL, and after every install in a
// checkout. Only the first two need the web app built.
import path from 'node:path';
import { ROOT } from './tools.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isInstalledElsewhere = path.resolve(project) !== ROOT;

if (command === 'pack' || isInstalledElsewhere) {
  // The package takes the build from app/dist.
  delete process.env.WEB_ROOT;
  await import('./build-web.js');
}
