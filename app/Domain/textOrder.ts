const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders text alphabetically, ignoring case and accents, with digit sequences as numbers. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
