export { EditEventScreen as default } from '../../../src/screens/calendar/EventFormScreens.js';
