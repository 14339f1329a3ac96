import { email } from './fields.js';

export const isEmail = (text) => email.safeParse(text).success;

/**
 * The addresses in what someone typed or pasted, such as `Sato, Mika <mika@example.com>; ken@example.com`.
 * Text without any address is returned as it is, for the form to refuse.
 */
export function addressesIn(typed) {
  // Japanese keyboards type full-width letters and signs.
  const text = typed.normalize('NFKC').trim();
  const addresses = text.split(/[\s,;、<>()"]+/).filter((word) => word.includes('@'));
  if (addresses.length === 0) return text ? [text] : [];
  return addresses.map((address) => address.toLowerCase());
}

const domainOf = (address) => address.slice(address.lastIndexOf('@') + 1).toLowerCase();

/** Whether `address` lies in none of the domains of `insiders`, which are addresses or bare domains. */
export const isOutside = (address, insiders) => !insiders.some((insider) => domainOf(insider) === domainOf(address));
