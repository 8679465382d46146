// What the hooks handed to Sentry remove from events and breadcrumbs.
import { type Breadcrumb, type ErrorEvent, init } from '@sentry/react-native';

import { startCrashReporting } from './crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions() {
  startCrashReporting('https://key@sentry.test/1');
  return jest.mocked(init).mock.lastCall?.[0];
}

const filterEvent = (event: Omit<ErrorEvent, 'type'>) =>
  getSentryOptions()?.beforeSend?.({ ...event, type: undefined }, {});
const filterBreadcrumb = (breadcrumb: Breadcrumb) => getSentryOptions()?.beforeBreadcrumb?.(breadcrumb);

describe.each([
  '+256772123456',
  '0772 123456',
  '772123456',
  '256772123456',
  '+256 (0) 772-123-456',
  '(0772) 123.456',
  '00256772123456',
  '0772\u00a0123\u00a0456',
  '0772\u200e123\u2011456',
])('the phone number %j', (phone) => {
  test('is removed from an exception', () => {
    const actual = filterEvent({ exception: { values: [{ value: `no account for ${phone} found` }] } });

    expect(actual).toEqual({ exception: { values: [{ value: 'no account for [redacted] found' }] } });
  });

  test('is removed from a breadcrumb', () => {
    expect(filterBreadcrumb({ message: `Touch on ${phone}` })).toEqual({ message: 'Touch on [redacted]' });
  });
});

test.each(['Bearer opaque-token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-_', 'ExponentPushToken[abc]'])(
  'the token %s is removed',
  (token) => {
    expect(filterEvent({ message: `sent ${token}` })).toEqual({ message: 'sent [redacted]' });
  },
);

test('the signature of a media URL is removed', () => {
  const actual = filterBreadcrumb({
    data: { url: 'https://media.test/lesson.m3u8?expires=1&signature=abc' },
  });

  expect(actual).toEqual({ data: { url: 'https://media.test/lesson.m3u8?[redacted]' } });
});

test('a value under a sensitive key is removed whatever its type', () => {
  expect(filterEvent({ extra: { payerPhone: 772123456 } })).toEqual({ extra: { payerPhone: '[redacted]' } });
});

test('identifiers that look like phone numbers are kept', () => {
  const expected = {
    event_id: '12345678901234567890123456789012',
    message: 'course 12345678-1234-4234-8234-123456789012 failed',
  };

  expect(filterEvent(expected)).toEqual(expected);
});

test('a console breadcrumb keeps its message and drops the logged objects', () => {
  const data: Record<string, unknown> = {};
  data.arguments = [data];

  expect(filterBreadcrumb({ category: 'console', message: 'failed', data })).toEqual({
    category: 'console',
    message: 'failed',
  });
});

test('the native SDKs record no breadcrumbs that could hold personal data', () => {
  expect(getSentryOptions()).toMatchObject({
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    enableSystemEventBreadcrumbs: false,
  });
});
