import { resetFakeServer } from './fakeServer';

// Required late, so that a test file's own mocks are in place first.
beforeEach(async () => {
  const { queryClient } = require('../../services/api/queryClient');
  const defaults = queryClient.getDefaultOptions();
  // Their clean-up timers would keep jest from ending.
  defaults.queries.gcTime = defaults.mutations.gcTime = Infinity;
  queryClient.clear();
  resetFakeServer();
  require('../../services/api/connection').setOnline(true);
  await require('../../i18n/language').applyLanguage();
});
