const POSTAL_CODE_AND_NAME = /^\d[\d -]{2,}\d\s+(\D+)$/;
const HOUSE_NUMBER_POSTAL_CODE_AND_NAME = /\d\w?\s+\d{4,5}\s+(\D+)$/;

/**
 * The town of a free-text address, for headers: the name that follows a postal code, else the
 * first part without digits after the street, else the whole address.
 */
export function getLocality(address: string): string {
  const partsAfterStreet = address
    .split(',')
    .slice(1)
    .map((part) => part.trim());
  if (partsAfterStreet.length === 0) {
    return HOUSE_NUMBER_POSTAL_CODE_AND_NAME.exec(address)?.[1] ?? address;
  }
  const nameAfterPostalCode = partsAfterStreet
    .map((part) => POSTAL_CODE_AND_NAME.exec(part)?.[1])
    .find(Boolean);
  return nameAfterPostalCode ?? partsAfterStreet.find((part) => /^\D+$/.test(part)) ?? address;
}
