export function TutorialScreen(): null {
  return null;
}
