import { isEmail } from '@inro/rules/recipients.js';
import ICAL from 'ical.js';

const RESPONSES = { ACCEPTED: 'accepted', DECLINED: 'declined', TENTATIVE: 'tentative' };

// Apple's servers name people by a path or a UUID, and give the address beside it.
function addressOf(property) {
  const value = String(property.getFirstValue());
  const address = /^mailto:/i.test(value) ? value.slice('mailto:'.length) : property.getFirstParameter('email');
  return (address ?? value).toLowerCase();
}

const personOf = (property) => ({
  email: addressOf(property),
  name: property.getFirstParameter('cn') ?? '',
  response: RESPONSES[property.getFirstParameter('partstat')?.toUpperCase()] ?? 'pending',
});

/** Who takes part. `response` is there only if someone else invited the person who has these `addresses`. */
export function readPeople(component, addresses) {
  const [organizer] = component.getAllProperties('organizer').map(personOf);
  const guests = component.getAllProperties('attendee').map(personOf);
  const isInvited = organizer && !addresses.includes(organizer.email);
  return {
    organizer: organizer ? { email: organizer.email, name: organizer.name } : null,
    guests,
    response: isInvited ? guests.find(({ email }) => addresses.includes(email))?.response : undefined,
  };
}

/** The guests that the form can hold. Rooms and people without an address stay out of it, and so stay invited. */
export const attendeesAmong = (guests) => guests.map(({ email }) => email).filter(isEmail);

function addPerson(component, role, email, parameters) {
  component.addProperty(new ICAL.Property([role, parameters, 'cal-address', `mailto:${email}`]));
}

/** Invites and removes people. Those who stay keep their answers and all else. */
export function changeAttendees(component, { added, removed }, self) {
  const attendees = component.getAllProperties('attendee');
  const present = new Set(attendees.map(addressOf));
  attendees
    .filter((property) => removed.includes(addressOf(property)))
    .forEach((gone) => component.removeProperty(gone));
  if (added.length > 0 && !component.hasProperty('organizer')) {
    addPerson(component, 'organizer', self.addresses[0], { cn: self.name });
  }
  for (const email of new Set(added)) {
    const answer = self.addresses.includes(email)
      ? { partstat: 'ACCEPTED' }
      : { partstat: 'NEEDS-ACTION', rsvp: 'TRUE' };
    if (!present.has(email)) addPerson(component, 'attendee', email, answer);
  }
}

export function setResponse(component, addresses, response) {
  for (const property of component.getAllProperties('attendee')) {
    if (!addresses.includes(addressOf(property))) continue;
    property.setParameter('partstat', response.toUpperCase());
    property.removeParameter('rsvp');
  }
}
