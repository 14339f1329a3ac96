export { NewEventScreen as default } from '../../../src/screens/calendar/EventFormScreens.js';
