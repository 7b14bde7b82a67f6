export function SignUpScreen(): null {
  return null;
}
