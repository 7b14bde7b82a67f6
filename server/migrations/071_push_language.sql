-- The language of the device. NULL, which version 0.1.0 of the app leaves, means the language of the profile.
ALTER TABLE auth_tokens ADD COLUMN push_language user_language;
