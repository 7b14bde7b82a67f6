import { ApiError } from '../services/api/apiError';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';
import { i18n } from './i18n';

describe('the message of a rate limit', () => {
  it.each([
    ['en', 1, 'Too many attempts. Try again in 1 minute.'],
    ['en', 841, 'Too many attempts. Try again in 15 minutes.'],
    ['en', 3600, 'Too many attempts. Try again in 1 hour.'],
    ['en', 86_000, 'Too many attempts. Try again in 24 hours.'],
    ['en', undefined, 'Too many attempts. Try again later.'],
    ['ar', 120, 'محاولات كثيرة. أعد المحاولة بعد دقيقتين.'],
    ['ar', 300, 'محاولات كثيرة. أعد المحاولة بعد 5 دقائق.'],
  ])('in %s for retryAfterSeconds %s is "%s"', async (language, retryAfterSeconds, expectedMessage) => {
    await i18n.changeLanguage(language);

    expect(getErrorMessage(new ApiError('rate_limited', '', [], retryAfterSeconds))).toBe(expectedMessage);
  });
});

describe('error messages', () => {
  beforeEach(() => i18n.changeLanguage('ar'));

  it('names the violated limit of a field', () => {
    expect(getFieldErrorMessage({ code: 'too_short', limit: 8 })).toBe('أدخل 8 أحرف على الأقل.');
  });

  it('uses the general message for an unknown code', () => {
    expect(getErrorMessage(new ApiError('future_code', 'detail'))).toBe(i18n.t('errors.internal_error'));
  });
});
