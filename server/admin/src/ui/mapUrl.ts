export function buildMapUrl({ lat, lng }: { lat?: number | null; lng?: number | null }): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=18`;
}
