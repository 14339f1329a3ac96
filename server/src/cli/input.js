import { text } from 'node:stream/consumers';

/** Secrets come on standard input, because every user of a machine can read a command line. */
export const readSecret = async () => (await text(process.stdin)).replace(/\r?\n$/, '');
