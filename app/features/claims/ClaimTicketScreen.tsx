export function ClaimTicketScreen(): null {
  return null;
}
