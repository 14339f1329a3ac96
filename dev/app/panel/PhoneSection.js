import { useStore } from 'zustand';
import { ClockControls } from './ClockControls.js';
import { Choice, Toggle } from './inputs.js';
import { REQUIRED_APP, UNWANTED_APPS } from './sampleApps.js';

const PLATFORMS = { android: 'Android', ios: 'iOS' };
const SCREEN_LOCKS = { accepts: 'recognises you', refuses: 'does not recognise you', none: 'is not set' };

export function PhoneSection({ phone, appWindow }) {
  const { platform, online, appState, installedApps, appListPermission, screenLock, clipboard } = useStore(phone);
  const set = (field) => (value) => phone.setState({ [field]: value });
  const inFront = appState === 'active';
  const reopen = () => appWindow.location.assign('/');

  function switchPlatform(value) {
    set('platform')(value);
    reopen();
  }

  const install = (name) => (on) =>
    set('installedApps')(on ? [...installedApps, name] : installedApps.filter((other) => other !== name));

  return (
    <>
      <section>
        <h2>Phone</h2>
        <div className="row">
          <button onClick={() => set('appState')(inFront ? 'background' : 'active')}>
            {inFront ? 'Go to the background' : 'Return to the app'}
          </button>
          <button onClick={() => set('online')(!online)}>{online ? 'Go offline' : 'Go online'}</button>
          <button onClick={reopen}>Close and reopen the app</button>
        </div>
        <Choice label="Platform" value={platform} options={PLATFORMS} onChange={switchPlatform} />
        <Choice label="The screen lock" value={screenLock} options={SCREEN_LOCKS} onChange={set('screenLock')} />
        <p>Installed apps, checked on return from the background:</p>
        {[...UNWANTED_APPS, REQUIRED_APP].map((name) => (
          <Toggle key={name} label={name} checked={installedApps.includes(name)} onChange={install(name)} />
        ))}
        <Toggle label="Inro may see installed apps" checked={appListPermission} onChange={set('appListPermission')} />
        <p>Clipboard: {clipboard ? `“${clipboard.slice(0, 80)}”` : 'empty'}</p>
      </section>
      <ClockControls phone={phone} />
    </>
  );
}
