// Removes phone numbers, session tokens and URL signatures from data that leaves the phone in a crash report.

const REDACTED = '[redacted]';

const QUERY_STRING = /\?[^\s"'=]*=[^\s"']*/g;
const BEARER_TOKEN = /Bearer\s+\S+/gi;
const JSON_WEB_TOKEN = /eyJ[\w-]+\.[\w-]+\.[\w-]*/g;
const PUSH_TOKEN = /Expo(?:nent)?PushToken\[[^\]]*\]/g;
// A UUID, or else nine or more digits with the separators that people put between them.
const UUID_OR_PHONE =
  /([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})|\+?\(?\d(?:[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069\u2010-\u2015().-]*\d){8,}/gi;

const SENSITIVE_KEY = /phone|momoNumber|token|authorization|query/i;
// Sentry needs these intact to group and symbolicate an event; they are generated, never typed.
const IDENTIFIER_KEY =
  /^(event_id|trace_id|span_id|parent_span_id|debug_id|release|dist|timestamp|public_key|sample_rand|\w+_addr)$/;

function redactText(text: string): string {
  return text
    .replace(QUERY_STRING, `?${REDACTED}`)
    .replace(BEARER_TOKEN, REDACTED)
    .replace(JSON_WEB_TOKEN, REDACTED)
    .replace(PUSH_TOKEN, REDACTED)
    .replace(UUID_OR_PHONE, (_match, uuid?: string) => uuid ?? REDACTED);
}

function redactProperty(key: string, value: unknown): unknown {
  if (IDENTIFIER_KEY.test(key)) return value;
  if (SENSITIVE_KEY.test(key)) return REDACTED;
  return typeof value === 'string' ? redactText(value) : value;
}

/** Returns a JSON copy of a Sentry event or breadcrumb with every sensitive value replaced. */
export function redactSensitiveData<Report extends object>(report: Report): Report {
  return JSON.parse(JSON.stringify(report, redactProperty));
}
