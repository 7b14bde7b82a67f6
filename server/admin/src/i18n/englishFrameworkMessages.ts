import defaultMessages from 'ra-language-english';

const { ra } = defaultMessages;

/** react-admin's messages, with the console's wording for those that an administrator meets. */
export const englishFrameworkMessages = {
  ra: {
    ...ra,
    auth: { ...ra.auth, auth_check_error: 'Sign in to continue' },
    message: {
      ...ra.message,
      invalid_form: 'Check the fields marked in red',
      unsaved_changes: 'Your changes are not saved yet. Leave without them?',
    },
    notification: { ...ra.notification, logged_out: 'Your session has ended. Sign in again.' },
    validation: { ...ra.validation, required: 'This field is required' },
  },
};
