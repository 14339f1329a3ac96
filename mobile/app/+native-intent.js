// Another app must not open just any route, so the router follows no outside address. navigation/appLinks.js does.
export const redirectSystemPath = ({ initial }) => (initial ? '/' : null);
