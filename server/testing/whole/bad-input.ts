import type { RouteSpec } from '@csf/contract/route';
import fc from 'fast-check';
import type { UncheckedRequest } from '../../src/platform/http/api-client';
import { routeSpecs } from '../../src/platform/http/api-routes';
import type { TestClient, TestMember, TestSystem } from '../client';
import { fullMember } from './full-member';
import { samplesFor } from './samples';

const PARTS = ['params', 'query', 'body'] as const;
const ENDS_THE_SESSION = /^(DELETE \/me|POST \/auth\/(sign-out|password|email)|PUT \/consents)$/;

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\u202E\u200B',
    '😀'.repeat(700),
    '홍길동'.normalize('NFD'),
    "'; drop table members; --",
    '%',
    '\\',
    '<b>',
    '__proto__',
    'constructor',
    '0000-00-00',
    '0000-01',
    '9999-12',
    '1e309',
    '-1',
    '9'.repeat(40),
    '00000000-0000-0000-0000-000000000000',
    '0000-01-01T00:00:00Z_00000000-0000-4000-8000-000000000000',
  ),
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.base64String({ maxLength: 400 }),
  fc.constantFrom(300, 3_000, 70_000).map((length) => 'x'.repeat(length)),
);

const oddValue = fc.oneof(
  { arbitrary: oddText, weight: 4 },
  {
    arbitrary: fc.constantFrom<unknown>(
      undefined,
      null,
      true,
      0,
      -1,
      0.5,
      2 ** 31,
      2 ** 53,
      1e308,
      '\ud800',
      [],
      {},
      [[]],
      Array(5_000).fill('pension'),
      JSON.parse('['.repeat(200) + ']'.repeat(200)),
    ),
    weight: 3,
  },
  { arbitrary: fc.jsonValue({ maxDepth: 3 }), weight: 1 },
);

function pathsIn(value: unknown, path: string[]): string[][] {
  const children = value instanceof Object ? Object.entries(value) : [];
  return [path, ...children.flatMap(([name, child]) => pathsIn(child, [...path, name]))];
}

/** Every place that the contract declares, and every place that the sample fills. */
function placesOf(spec: RouteSpec, sample: UncheckedRequest): string[][] {
  const declared = PARTS.flatMap((part) => {
    const schema = spec[part];
    return Object.keys(schema && 'shape' in schema ? Object(schema.shape) : {}).map((name) => [
      part,
      name,
    ]);
  });
  return [...declared, ...pathsIn(sample.body, ['body'])].filter(
    ([part]) => part !== 'body' || spec.body,
  );
}

function withValue(container: unknown, [name, ...rest]: string[], value: unknown): unknown {
  if (name === undefined) return value;
  const copy = Array.isArray(container) ? [...container] : { ...Object(container) };
  return Object.assign(copy, { [name]: withValue(copy[name], rest, value) });
}

/** A URL holds only whole text, and a server refuses one past 16 KB before any route sees it. */
function fitsIn([part]: string[], value: unknown): boolean {
  // An object with a `toString` of its own cannot be made text at all.
  if (part !== 'body' && JSON.stringify(value)?.includes('"toString"')) return false;
  return part === 'body' || (!String(value).includes('\ud800') && String(value).length <= 3_000);
}

/** Spoils each route's sample in many ways, and lists the requests that did not get a plain answer. */
export async function sendBadInput(
  system: TestSystem,
  agent: TestMember,
  seed: number,
  requestsPerRoute: number,
): Promise<{ sent: number; problems: string[] }> {
  const full = await fullMember(system, agent);
  const samples: Record<string, UncheckedRequest> = samplesFor(full);
  const problems: string[] = [];
  let sent = 0;

  async function callerOf(route: string, spec: RouteSpec): Promise<TestClient> {
    if (route.includes('/verify/')) return system.newAccount();
    if (ENDS_THE_SESSION.test(route)) return system.newMember();
    return spec.access === 'agent' ? agent : full.member;
  }

  for (const [route, sample] of Object.entries(samples)) {
    const spec = routeSpecs[route];
    const places = spec ? placesOf(spec, sample) : [];
    if (!spec || places.length === 0) continue;
    const caller = await callerOf(route, spec);
    const cases = fc
      .tuple(fc.constantFrom(...places), oddValue)
      .filter(([place, value]) => fitsIn(place, value));
    for (const [place, value] of fc.sample(cases, {
      seed: seed + sent,
      numRuns: requestsPerRoute,
    })) {
      const { status, body } = await caller.send(route, Object(withValue(sample, place, value)));
      sent += 1;
      if (status >= 500 || (status >= 400 && !(body.code && body.message))) {
        problems.push(
          `${route} with ${place.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}: ${status}`,
        );
      }
    }
  }
  return { sent, problems };
}
