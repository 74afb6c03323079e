export interface NumberFormatters {
  formatNumber(value: number): string;
  /** `fraction` is between 0 and 1. */
  formatPercent(fraction: number): string;
  /** Uses decimal units, as the storage settings of iOS and Android do. */
  formatByteSize(byteCount: number): string;
}

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

export function createNumberFormatters(languageTag: string): NumberFormatters {
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });

  return {
    formatNumber: (value) => decimalFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatByteSize(byteCount) {
      let value = byteCount;
      let unitIndex = 0;
      while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex += 1;
      }
      const roundedValue = value < 10 ? value : Math.round(value);
      return `${decimalFormat.format(roundedValue)} ${BYTE_UNITS[unitIndex]}`;
    },
  };
}
