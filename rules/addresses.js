import { z } from 'zod';
import { isStorable } from './fields.js';

/** An address with one of these schemes. Policies reach every phone, so it may not carry a password. */
export const serverAddress = (...schemes) =>
  z
    .url({
      protocol: new RegExp(`^(${schemes.join('|')})$`),
      hostname: /./,
      error: `Write an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    })
    .max(2000)
    .refine(isStorable, 'Holds characters that are not text')
    .refine((address) => !/^[^:]*:[/\\]*[^/?#]*@/.test(address), 'Set credentials apart from the address');
