export function RedeemScreen(): null {
  return null;
}
