// One process for all of these, because starting a server costs more than most of them do.
import './list.js';
import './reading.js';
import './sanitize.js';
import './sending.js';
import './replies.js';
import './failedSends.js';
import './connections.js';
