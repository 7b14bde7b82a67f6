export function ChangePasswordScreen(): null {
  return null;
}
