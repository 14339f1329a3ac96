const NO_SERVER = 'Cannot reach PostgreSQL. Start it, or set DATABASE_URL to its address.';
const NO_ROLE = 'Create the role (createuser --createdb NAME), or put a working one and its password in DATABASE_URL.';

// By system call, system error or PostgreSQL error.
const ADVICE = {
  connect: NO_SERVER,
  getaddrinfo: NO_SERVER,
  ECONNREFUSED: NO_SERVER,
  EADDRINUSE: 'Stop the program that uses this port, or set PORT to another.',
  listen: 'Set HOST and PORT to an address on which this user may listen.',
  ERR_INVALID_URL: 'Check DATABASE_URL, and percent-encode any #, / or ? in its password.',
  28000: NO_ROLE,
  '28P01': NO_ROLE,
  '3D000': 'Create the database (createdb NAME), or name another in DATABASE_URL.',
  42501: 'The role must own its database and, in development, be able to create one (ALTER ROLE NAME CREATEDB).',
  '42P01': 'Run `npm run admin -- migrate` first.',
};

/** One line for the terminal: what stopped a command, with the fix where there is a known one. */
export function failureLine(error) {
  const cause = (error.message || error.code).replace(/\s*\n\s*/g, ' ');
  // pg gives no code when the server asks for a password and it has none.
  const advice = cause.startsWith('SASL:') ? NO_ROLE : (ADVICE[error.code] ?? ADVICE[error.syscall]);
  return advice ? `${cause}. ${advice}` : cause;
}
