/** The same paths on the web and under `aptcal://`. */
export const linking = {
  prefixes: ['aptcal://'],
  config: {
    // A link opens its screen over the tabs, so that going back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Calendar: '', Search: 'search', Watchlist: 'watchlist', Settings: 'settings' },
      },
      Complex: 'complex/:id',
      Onboarding: 'welcome',
      Eligibility: 'eligibility',
      DocumentImport: 'documents',
      Points: 'points',
      Account: 'account',
      AlertCheckup: 'alerts/check',
      DueAlerts: 'alerts',
      NewNotices: 'new',
      SavedSearch: 'searches/:id',
    },
  },
};
