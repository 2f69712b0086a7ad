/**
 * The town of a free-text address, for headers: the first part that is a postal code followed by
 * a name, else the first part without digits after the street, else the whole address.
 */
export function getLocality(address: string): string {
  const parts = address.split(',').map((part) => part.trim());
  const partsAfterStreet = parts.slice(1);
  const nameAfterPostalCode = partsAfterStreet
    .map((part) => /^\d[\d -]{2,}\d\s+(\D+)$/.exec(part)?.[1])
    .find(Boolean);
  return nameAfterPostalCode ?? partsAfterStreet.find((part) => /^\D+$/.test(part)) ?? address;
}
