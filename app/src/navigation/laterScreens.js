// Every screen but the calendar and the welcome. On the web they arrive after those two.
import { SeenOnOpening } from '../components/searches/SeenOnOpening';
import '../i18n/later';
import { ComplexScreen } from '../screens/complex/ComplexScreen';

export { AccountScreen as Account } from '../screens/account/AccountScreen';
export { AlertCheckupScreen as AlertCheckup } from '../screens/alerts/AlertCheckupScreen';
export { DueAlertsScreen as DueAlerts } from '../screens/alerts/DueAlertsScreen';
export { AnnouncementScreen as Announcement } from '../screens/complex/AnnouncementScreen';
export { DocumentImportScreen as DocumentImport } from '../screens/profile/DocumentImportScreen';
export { EligibilityScreen as Eligibility } from '../screens/profile/EligibilityScreen';
export { PointsScreen as Points } from '../screens/profile/PointsScreen';
export { SearchScreen as Search } from '../screens/search/SearchScreen';
export { NewNoticesScreen as NewNotices } from '../screens/searches/NewNoticesScreen';
export { SavedSearchScreen as SavedSearch } from '../screens/searches/SavedSearchScreen';
export { SettingsScreen as Settings } from '../screens/settings/SettingsScreen';
export { WatchlistScreen as Watchlist } from '../screens/watchlist/WatchlistScreen';

export const Complex = (props) => (
  <>
    <ComplexScreen {...props} />
    <SeenOnOpening complexId={props.route.params.id} />
  </>
);
