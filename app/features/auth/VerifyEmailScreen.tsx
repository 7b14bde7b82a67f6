export function VerifyEmailScreen(): null {
  return null;
}
