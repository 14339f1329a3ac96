export { EventScreen as default } from '../../../src/screens/calendar/EventScreen.js';
