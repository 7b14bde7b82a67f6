import { useState } from 'react';

import { ApiError, type ApiErrorCode, hasErrorCode, isOutcomeUnknown } from '../../../services/api/apiError';

/** A request that sets a password, and that the server refuses when it is repeated after a success. */
interface PasswordWrite {
  password: string;
  sendRequest: () => Promise<unknown>;
  /** The codes with which the server refuses the repetition. */
  refusalCodes: ApiErrorCode[];
  /** Completes the flow if the account already has `password`, and rejects otherwise. */
  confirmPassword: () => Promise<unknown>;
}

/** Returns the function that sends a PasswordWrite, and finds its true result if an earlier response was lost. */
export function usePasswordWrite(): (write: PasswordWrite) => Promise<void> {
  const [unconfirmedPasswords, setUnconfirmedPasswords] = useState<string[]>([]);

  async function resolveRefusal({ password, confirmPassword }: PasswordWrite, refusal: unknown): Promise<void> {
    try {
      await confirmPassword();
    } catch (error) {
      const isPasswordWrong = hasErrorCode(error, 'credentials_invalid') || hasErrorCode(error, 'validation_failed');
      const isRefusalCertain = isPasswordWrong && unconfirmedPasswords.every(candidate => candidate === password);
      throw isRefusalCertain
        ? refusal
        : new ApiError('earlier_password_possible', 'An earlier request may have set the password');
    }
  }

  return async function sendPasswordWrite(write) {
    try {
      await write.sendRequest();
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        setUnconfirmedPasswords([...unconfirmedPasswords, write.password]);
        throw new ApiError('outcome_unknown', String(error));
      }
      if (unconfirmedPasswords.length === 0 || !write.refusalCodes.some(code => hasErrorCode(error, code))) {
        throw error;
      }
      await resolveRefusal(write, error);
    }
  };
}
