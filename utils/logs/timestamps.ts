const WEEKDAY = '(?:(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),? )?';
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const ZONE = String.raw`(?:Z| ?[+-]\d{2}:?\d{2}| (?:UTC|GMT)\b)?`;
const TIME = String.raw`\d{1,2}:\d{2}:\d{2}(?:[.,]\d{1,9})?(?: [AP]M\b)?${ZONE}`;

const TIMESTAMP_FORMATS = [
  String.raw`\d{4}[-/]\d{2}[-/]\d{2}(?:[T ](?:${TIME}|\d{2}:\d{2}))?`, // ISO 8601, Go, nginx
  String.raw`${WEEKDAY}\d{1,2}[ /-]${MONTH}[ /-]\d{4}[ :]${TIME}`, // RFC 2822, access logs
  String.raw`${WEEKDAY}${MONTH} {1,2}\d{1,2} ${TIME}(?:(?: [A-Z]{3,4})? 20\d{2}\b)?`, // syslog, date
  String.raw`(?:\d{1,2}[./]\d{1,2}[./]\d{4},? )?${TIME}`,
  String.raw`\d{8}T\d{6}Z?`,
  String.raw`1[5-9]\d{8}(?:\d{3}|\.\d{1,9})?\b`, // Epoch seconds or milliseconds
].join('|');

const TIMESTAMP = new RegExp(
  String.raw`\[(?:${TIMESTAMP_FORMATS})\]|\b(?:${TIMESTAMP_FORMATS})`,
  'g',
);

/** Also collapses whitespace, so that lines that differ only by their time compare as equal. */
export function removeTimestamps(text: string): string {
  return text.replace(TIMESTAMP, '').replace(/\s+/g, ' ').trim();
}
