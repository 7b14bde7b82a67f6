export function ForgotPasswordScreen(): null {
  return null;
}
