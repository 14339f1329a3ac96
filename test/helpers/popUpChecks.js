/* global until, loaded, heard, post, otherOrigin */

/** Helpers that the checks find in the parent page. */
export const PARENT_PAGE = (otherOrigin) => `<input id="field"><script>
  var otherOrigin = '${otherOrigin}';
  var greet = (name) => 'Hello, ' + name;
  var until = async (read) => { while (!read()) await new Promise((next) => setTimeout(next, 10)); return read(); };
  var loaded = (child, mark = '') => until(() => child.run && child.location.search.includes(mark) && child);
  var heard = () => new Promise((resolve) => addEventListener('message', resolve, { once: true }));
  function post(attributes) {
    document.body.insertAdjacentHTML('beforeend', '<form method="post" action="/posted" ' + attributes + '><input name="who" value="Aya"></form>');
    document.body.lastChild.submit();
  }
</script>`;

/** `run` evaluates code as the child's own. */
export const CHILD_PAGE = `<script>
  var openerAtFirst = opener;
  var run = (code) => eval(code);
  opener?.postMessage(location.search, '*');
  new BroadcastChannel('children').postMessage(opener === null);
</script>`;

/** What apps expect of pop-ups. Each runs in the parent page and resolves to true. */
export const popUpChecks = {
  'the opener is set at the first script': async () => (await loaded(open('/child'))).openerAtFirst === window,
  'a child writes into its opener’s document': async () => {
    (await loaded(open('/child'))).run('opener.document.getElementById("field").value = "Aya"');
    return document.getElementById('field').value === 'Aya';
  },
  'a child calls its opener’s function': async () =>
    (await loaded(open('/child'))).run('opener.greet("Aya")') === 'Hello, Aya',
  'a message from another origin has the right origin and source': async () => {
    const child = open(`${otherOrigin}/child`);
    const { origin, source } = await heard();
    return origin === otherOrigin && origin !== location.origin && source === child;
  },
  'the document of another origin is refused': async () => {
    const child = open(`${otherOrigin}/child`);
    await heard();
    return (async () => child.document)().catch((error) => error.name === 'SecurityError');
  },
  'a child that closes itself is closed': async () => {
    const child = await loaded(open('/child'));
    child.run('window.close()');
    return until(() => child.closed);
  },
  'a parent closes its child': async () => {
    const child = await loaded(open('/child'));
    child.close();
    return until(() => child.closed);
  },
  'a parent closes a child of another origin': async () => {
    const child = open(`${otherOrigin}/child`);
    await heard();
    child.close();
    return until(() => child.closed);
  },
  'a blank window takes document.write': () => {
    open('').document.write('<script>opener.written = true</script>');
    return until(() => window.written);
  },
  'a blank window takes a location': async () => {
    const child = open('');
    child.location = '/child';
    return (await loaded(child)).opener === window;
  },
  'a form posts to a named window': async () => {
    const child = open('', 'report');
    post('target="report"');
    const { data, source } = await heard();
    return data === 'who=Aya' && source === child;
  },
  'a form posts to _blank': async () => {
    post('target="_blank" rel="opener"');
    return (await heard()).data === 'who=Aya';
  },
  'a _blank link has no opener': () =>
    new Promise((resolve) => {
      new BroadcastChannel('children').onmessage = ({ data }) => resolve(data);
      Object.assign(document.createElement('a'), { href: '/child', target: '_blank' }).click();
    }),
  'a named window is reused': async () =>
    (await loaded(open('/child', 'picker'))) === (await loaded(open('/child?2', 'picker'), '2')),
  'the opener survives a navigation': async () => {
    const child = await loaded(open('/child'));
    child.run('location = "/child?2"');
    return (await loaded(child, '2')).openerAtFirst === window;
  },
  'a grandchild reaches opener.opener': async () => {
    const child = await loaded(open('/child'));
    return (await loaded(child.run('open("/child")'))).run('opener.opener') === window;
  },
  'a child sets its opener’s location': async () => {
    const child = await loaded(open('/child'));
    (await loaded(child.run('open("/child")'))).run('opener.location = "/child?moved"');
    return (await loaded(child, 'moved')) === child;
  },
  'a parent navigates a child of another origin': async () => {
    const child = open(`${otherOrigin}/child`);
    await heard();
    child.location = `${otherOrigin}/child?moved`;
    return (await heard()).data === '?moved';
  },
  'a frame of a frameset reaches top.opener': async () => {
    const child = open('/frameset');
    return (await until(() => child.frames[0]?.run))('top.opener') === window;
  },
};
