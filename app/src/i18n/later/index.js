// The strings that neither the calendar nor the welcome needs. On the web they arrive with the
// screens that do.
import { addAreas } from '..';
import account from './account';
import checkup from './checkup';
import complex from './complex';
import details from './details';
import profile from './profile';
import settings from './settings';
import winner from './winner';

addAreas({ account, checkup, complex, details, profile, settings, winner });
