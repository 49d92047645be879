// The API's benchmark counts requests with wrk, and skips without it. Where apt allows, this installs it.
import { installWithApt, isInstalled } from './apt.js';

if (!isInstalled('wrk') && !installWithApt(['wrk'])) {
  console.error('The API’s benchmark needs wrk. On Debian or Ubuntu: sudo apt-get install wrk');
}
