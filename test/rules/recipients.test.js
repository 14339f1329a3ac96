import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addressesIn, isOutside } from '@inro/rules/recipients.js';

describe('recipients', () => {
  it('are found in text as people type and paste it', () => {
    assert.deepEqual(addressesIn('"Sato, Ai" <Ai@far.example>; ren@far.example\n'), [
      'ai@far.example',
      'ren@far.example',
    ]);
    assert.deepEqual(addressesIn('ａｉ＠ｆａｒ．ｅｘａｍｐｌｅ、ren@far.example'), [
      'ai@far.example',
      'ren@far.example',
    ]);
    assert.deepEqual(addressesIn('Ai Sato'), ['Ai Sato']);
    assert.deepEqual(addressesIn(' '), []);
  });

  it("are outside unless their domain is exactly one of the company's", () => {
    const insiders = ['emi@hinode.example', 'hinode-group.example'];
    const domains = ['HINODE.example', 'hinode-group.example', 'nothinode.example', 'hinode.example.far.example'];
    assert.deepEqual(
      domains.map((domain) => isOutside(`a@${domain}`, insiders)),
      [false, false, true, true],
    );
  });
});
