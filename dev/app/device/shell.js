/** The page's first address is the link that opened the app, `tappedLink: {url}` a later one, and Escape is Back. */
export function shellStandIns(phone) {
  const openedWith = `inro:/${window.location.pathname}`;
  return {
    onLink(listener) {
      listener(openedWith);
      return phone.subscribe(({ tappedLink }, before) => tappedLink !== before.tappedLink && listener(tappedLink.url));
    },
    onBack(listener) {
      const onKey = ({ key }) => key === 'Escape' && listener();
      window.addEventListener('keyup', onKey);
      return () => window.removeEventListener('keyup', onKey);
    },
  };
}
