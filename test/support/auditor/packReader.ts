// This directory plays an outside auditor: it follows the pack's README.txt, and imports none of
// the product's code.
import { createHash } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

function parseCell(text) {
  if (text === '') return null;
  if (text === 'true' || text === 'false') return text === 'true';
  if (/^-?\d+([.,]\d+)?$/.test(text)) return Number(text.replace(',', '.'));
  return text.replace(/^'(?=[=+\-@])/, '');
}

export function parseCsv(content, delimiter) {
  return parse<Record<string, any>>(Buffer.from(content), {
    bom: true,
    columns: true,
    delimiter,
    cast: parseCell,
  });
}

export function openPack(zipBytes) {
  const files = unzipSync(zipBytes);
  const paths = Object.keys(files);
  const readText = (path) => String(Buffer.from(files[path]));
  const [, delimiter] = /Fields are split by "(.)"/.exec(readText('README.txt'));
  return {
    paths,
    readText,
    /** The rows of every file whose path starts with `prefix`. */
    readRows: (prefix) =>
      paths
        .filter((path) => path.startsWith(prefix))
        .flatMap((path) => parseCsv(files[path], delimiter)),
    /** What `sha256sum` prints for every file but SHA256SUMS. */
    calculateChecksums: () =>
      paths
        .filter((path) => path !== 'SHA256SUMS')
        .map((path) => `${createHash('sha256').update(files[path]).digest('hex')}  ${path}\n`)
        .join(''),
  };
}

/** The inputs of each location. None of them is a reported figure. */
export function readLocationInputs(pack) {
  const [{ from, to, asOf }] = pack.readRows('summary.csv');
  const [hours, sources, factors, bills, limits, quarterHours, readings] = [
    'hours.csv',
    'sources.csv',
    'factors.csv',
    'bills.csv',
    'limits.csv',
    'samples/quarter-hours',
    'samples/readings',
  ].map(pack.readRows);
  return pack.readRows('locations.csv').map((location): Record<string, any> => {
    const isOwnRow = (row) => row.locationId === location.locationId;
    const sourceIds = new Set(sources.filter(isOwnRow).map((source) => source.sourceId));
    const isOwnSample = (row) => sourceIds.has(row.sourceId);
    return {
      ...location,
      from,
      to,
      asOf: Date.parse(asOf),
      hours: hours.filter(isOwnRow),
      sources: sources.filter(isOwnRow),
      factors: factors.filter(isOwnRow),
      bills: bills.filter(isOwnRow),
      limits: limits.filter(isOwnRow),
      quarterHours: quarterHours.filter(isOwnSample),
      readings: readings.filter(isOwnSample),
    };
  });
}
