// The server builds without the app's sources, so the console has its own copy of these labels.
import { arabicStoreMessages } from '../../server/admin/src/i18n/arabicStoreMessages';
import { englishStoreMessages } from '../../server/admin/src/i18n/englishStoreMessages';
import * as categoryStrings from './strings/categories';
import * as storeStrings from './strings/stores';

it.each([
  ['en', englishStoreMessages],
  ['ar', arabicStoreMessages],
])("the console has the app's %s labels for categories and facts", (language, consoleMessages) => {
  const { categories, halalStatuses, attributes } = consoleMessages.storeForm;

  expect({ categories, halalStatuses, attributes }).toEqual({
    categories: categoryStrings[language],
    halalStatuses: storeStrings[language].halal,
    attributes: storeStrings[language].attributes,
  });
});
