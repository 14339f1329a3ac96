// One process, so that both share a server and a browser.
import './mail/reading.js';
import './mail/writing.js';
