import { useState } from 'react';
import { control, usePolled } from './controls.js';
import { Choice, Toggle } from './inputs.js';
import { REQUIRED_APP, UNWANTED_APPS } from './sampleApps.js';

const onWeekdays = (start, end) => [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end }));

const PRESETS = {
  'Usage hours': {
    'No limit': { usageWindows: [] },
    'Weekdays 09:00–18:00': { usageWindows: onWeekdays('09:00', '18:00') },
    'Weekdays with a lunch break': { usageWindows: [...onWeekdays('09:00', '12:00'), ...onWeekdays('13:00', '18:00')] },
    'Night shift 22:00–06:00': { usageWindows: onWeekdays('22:00', '06:00') },
  },
  'App list': {
    'Not checked': { appListMode: 'none' },
    'Block screenrecorder, filedrop': { appListMode: 'block', appPackages: UNWANTED_APPS },
    'Require antivirus': { appListMode: 'allow', appPackages: [REQUIRED_APP] },
  },
  'Idle lock': {
    '1 minute': { sessionIdleMinutes: 1 },
    '5 minutes': { sessionIdleMinutes: 5 },
    '15 minutes': { sessionIdleMinutes: 15 },
  },
};

const RULES = {
  copyPasteAllowed: 'Allow copy and paste',
  mailLabelMandatory: 'Require a label on mail',
  blockUnknownCalls: 'Block unknown calls',
  signInCodeRequired: 'Require a sign-in code',
};

const FEATURES = {
  chat: 'Chat',
  directory: 'Directory',
  browser: 'Browser',
  callerId: 'Caller ID',
  deviceUploads: 'Uploads',
};

const spelling = (value) => JSON.stringify(value, ['weekday', 'start', 'end']);

function Preset({ label, policy, onChange }) {
  const names = Object.keys(PRESETS[label]);
  const holds = (name) =>
    Object.entries(PRESETS[label][name]).every(([field, value]) => spelling(policy[field]) === spelling(value));
  const current = names.find(holds) ?? 'Custom';
  const options = Object.fromEntries([...names, current].map((name) => [name, name]));
  return <Choice label={label} value={current} options={options} onChange={(name) => onChange(PRESETS[label][name])} />;
}

function CompanyControls({ company: polled }) {
  const [edited, setEdited] = useState(null);
  const [failure, setFailure] = useState(null);
  // An edit shows at once, and until the next poll.
  const { contractActive, policy } = edited?.over === polled ? edited : polled;

  async function send(part, readBody, shown) {
    setEdited({ contractActive, policy, ...shown, over: polled });
    try {
      await control(`/companies/${polled.code}/${part}`, readBody());
      setFailure(null);
    } catch (error) {
      setFailure(error.message);
    }
  }
  const change = (patch) => send('policy', () => patch, { policy: { ...policy, ...patch } });

  return (
    <>
      <p>Version {policy.version}. A change reaches open apps at once.</p>
      {Object.keys(PRESETS).map((label) => (
        <Preset key={label} label={label} policy={policy} onChange={change} />
      ))}
      {Object.entries(RULES).map(([field, label]) => (
        <Toggle key={field} label={label} checked={policy[field]} onChange={(on) => change({ [field]: on })} />
      ))}
      <div className="row">
        {Object.entries(FEATURES).map(([name, label]) => (
          <Toggle
            key={name}
            label={label}
            checked={policy.features[name]}
            onChange={(on) => change({ features: { ...policy.features, [name]: on } })}
          />
        ))}
      </div>
      <form className="row" action={(form) => send('policy', () => JSON.parse(form.get('patch')))}>
        <input name="patch" aria-label="Any fields, as JSON" placeholder='{"timezone": "Europe/London"}' size={24} />
        <button>Apply</button>
      </form>
      <button
        onClick={() => send('contract', () => ({ active: !contractActive }), { contractActive: !contractActive })}
      >
        {contractActive ? 'Suspend the contract' : 'Resume the contract'}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </>
  );
}

export function PolicySection() {
  const companies = usePolled('/companies');
  const [code, setCode] = useState();
  if (!companies) return null;
  const company = companies.find((candidate) => candidate.code === code) ?? companies[0];
  const options = Object.fromEntries(companies.map((each) => [each.code, each.name]));
  return (
    <section>
      <h2>Policy</h2>
      <Choice label="Company" value={company.code} options={options} onChange={setCode} />
      <CompanyControls key={company.code} company={company} />
    </section>
  );
}
