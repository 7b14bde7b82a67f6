export function ResetPasswordScreen(): null {
  return null;
}
