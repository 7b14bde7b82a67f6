import { englishActivityMessages } from './activityMessages.ts';
import { englishAdvertisingMessages } from './advertisingMessages.ts';
import { englishAppealMessages } from './appealMessages.ts';
import { englishContentMessages } from './contentMessages.ts';
import { englishImportMessages } from './englishImportMessages.ts';
import { englishStoreMessages } from './englishStoreMessages.ts';
import { englishErrorMessages } from './errorMessages.ts';
import { englishMemberMessages } from './memberMessages.ts';
import { englishModerationMessages } from './moderationMessages.ts';
import { englishOverviewMessages } from './overviewMessages.ts';
import { englishReportMessages } from './reportMessages.ts';
import { englishSignInMessages } from './signInMessages.ts';
import { englishSuggestionMessages } from './suggestionMessages.ts';

export const englishMessages = {
  ...englishImportMessages,
  ...englishStoreMessages,
  ...englishSignInMessages,
  ...englishOverviewMessages,
  ...englishModerationMessages,
  ...englishReportMessages,
  ...englishContentMessages,
  ...englishActivityMessages,
  ...englishErrorMessages,
  users: englishMemberMessages,
  appeals: englishAppealMessages,
  advertising: englishAdvertisingMessages,
  suggestions: englishSuggestionMessages,
  consoleName: 'Qareeb Admin',
  brandName: 'Qareeb',
  brandSuffix: 'Admin',
  navigation: {
    overview: 'Overview',
    moderation: 'Moderation',
    content: 'Content',
    activity: 'Activity',
    signOut: 'Sign out',
    signOutWarning: 'Sign out now? Anything unsaved in this form will be lost.',
  },
  list: {
    all: 'All',
    loadMore: 'Show more',
    emptyQueueTitle: 'Nothing is waiting',
    emptyQueueMessage: 'A review or reply with a link or an offensive word waits here for you.',
    noResultsTitle: 'No results',
    noResultsMessage: 'Try other words, or clear the search and filter.',
    clearFilters: 'Clear search and filter',
    errorTitle: 'This did not load',
    retry: 'Try again',
    openPhoto: 'Open the photo',
    visitor: 'A visitor',
  },
  notFound: {
    title: 'Page not found',
    message: 'It may have been deleted, or the address is wrong.',
    openOverview: 'Go to the overview',
  },
  form: {
    publish: 'Publish',
    schedule: 'Schedule',
    save: 'Save changes',
    saved: 'Saved',
    deleted: 'Deleted',
    deleteTitle: 'Delete this for good?',
    deleteMessage: 'It disappears from the app, and this cannot be undone.',
    paragraphsHint: 'Leave an empty line between paragraphs.',
    startHint: 'In your own time zone. Leave it empty to start now.',
    addImage: 'Add an image',
    removeImage: 'Remove image',
    uploading: 'Uploading',
    cover: 'Cover',
    makeCover: 'Make cover',
    imagesOmitted: 'The limit is %{maxCount} photos. Not added: %{fileNames}',
    draftRestored: 'Your unsaved changes have been restored',
    conflict:
      'This entry changed while you were editing. The form now shows its latest version with your changes on top. Check it and save again.',
  },
};
