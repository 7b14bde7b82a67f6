export function SignInScreen(): null {
  return null;
}
