export const calDav = {
  connectorType: 'calendar',
  wellKnown: '/.well-known/caldav',
  namespace: 'urn:ietf:params:xml:ns:caldav',
  collection: 'calendar',
  data: 'calendar-data',
  contentType: 'text/calendar; charset=utf-8',
  extension: 'ics',
};

export const cardDav = {
  connectorType: 'contacts',
  wellKnown: '/.well-known/carddav',
  namespace: 'urn:ietf:params:xml:ns:carddav',
  collection: 'addressbook',
  data: 'address-data',
  contentType: 'text/vcard; charset=utf-8',
  extension: 'vcf',
};
