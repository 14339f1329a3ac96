export const calDav = {
  connectorType: 'calendar',
  wellKnown: '/.well-known/caldav',
  namespace: 'urn:ietf:params:xml:ns:caldav',
  collection: 'calendar',
  data: 'calendar-data',
  contentType: 'text/calendar; charset=utf-8',
  extension: 'ics',
  everything: '<c:filter><c:comp-filter name="VCALENDAR"><c:comp-filter name="VEVENT"/></c:comp-filter></c:filter>',
};

export const cardDav = {
  connectorType: 'contacts',
  wellKnown: '/.well-known/carddav',
  namespace: 'urn:ietf:params:xml:ns:carddav',
  collection: 'addressbook',
  data: 'address-data',
  contentType: 'text/vcard; charset=utf-8',
  extension: 'vcf',
  // No condition at all: a test for FN would hide the cards that have no name.
  everything: '<c:filter test="allof"/>',
};
