import fc from 'fast-check';
import { z } from 'zod';

const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    '\uffff',
    '\ufeff',
    '\u202eevil',
    'a\r\nb: c',
    '😀',
    'ﾀｶﾊｼ',
    'İﬃ\u0301',
    'ﷺ'.repeat(150),
  ],
  ...['%', '%00', '_', '\\', "'", '"', '<b>', '{{x}}', '=1+1', '..', '../..', '*', '__proto__', 'constructor', 'null'],
  ...[
    '-1',
    '0',
    '1e309',
    '2147483648',
    '99999999999999999999',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '0000-01-01',
    '2027-02-30',
  ],
  ...[
    'W10',
    'e30',
    'WyJcdTAwMDAiLCJcdTAwMDAiXQ',
    'WzFlOTksMWU5OV0',
    'OTAwNzE5OTI1NDc0MDk5MQ',
    'x'.repeat(199),
    '見'.repeat(1500),
  ],
];

const oddText = fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ODD_TEXTS) }, fc.string({ unit: 'binary' }));
const oddNumber = fc.constantFrom(0, 1, 2, 30, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308);
const oversized = fc.constantFrom('x'.repeat(70_000), Array(6000).fill('x'));

/** Anything at all, whatever was asked for. */
export const oddValue = fc.oneof(oddText, oddNumber, fc.jsonValue({ maxDepth: 2 }), oversized);

const mostly = (usual, odd, weight) => fc.oneof({ weight, arbitrary: usual }, odd);

/** A text for a field: often one that the product really has, so that a request gets past look-ups. */
export const textFor = (real) => (real.length > 0 ? mostly(fc.constantFrom(...real), oddText, 3) : oddText);

function ofShape(shape, name, realValuesOf) {
  const child = (inner, innerName = name) => mostly(ofShape(inner, innerName, realValuesOf), oddValue, 15);
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => ofShape(choice, name, realValuesOf)));
  if (shape.enum || 'const' in shape) return fc.constantFrom(...(shape.enum ?? [shape.const]));
  if (shape.items) return fc.array(child(shape.items), { maxLength: 2 });
  if (shape.properties) {
    const fields = Object.entries(shape.properties).map(([field, inner]) => [field, child(inner, field)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: shape.required ?? [] });
  }
  const byType = { boolean: fc.boolean(), number: oddNumber, integer: oddNumber, null: fc.constant(null) };
  return byType[shape.type] ?? textFor(realValuesOf(shape.format ?? name));
}

/** Input that is close to what a zod schema asks for, and wrong here and there. */
export const nearly = (schema, realValuesOf) =>
  mostly(ofShape(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', realValuesOf), oddValue, 15);
