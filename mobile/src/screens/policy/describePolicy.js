const LOOKS = {
  copyPasteAllowed: ['content-copy', 'blue'],
  sessionIdleMinutes: ['lock-clock', 'violet'],
  mailLabelMandatory: ['tag-outline', 'orange'],
  browserAllowlist: ['web', 'teal'],
  appListMode: ['apps', 'rose'],
  blockUnknownCalls: ['phone-cancel-outline', 'teal'],
  signInMethods: ['key-outline', 'steel'],
  signInCodeRequired: ['two-factor-authentication', 'violet'],
  defaultDirectoryFilter: ['filter-outline', 'steel'],
  chat: ['chat-outline', 'teal'],
  directory: ['sitemap-outline', 'violet'],
  browser: ['web', 'blue'],
  callerId: ['phone-incoming-outline', 'teal'],
  deviceUploads: ['cellphone-arrow-down', 'orange'],
  mail: ['email-outline', 'blue'],
  calendar: ['calendar-month-outline', 'rose'],
  contacts: ['card-account-phone-outline', 'orange'],
  storage: ['folder-outline', 'orange'],
  phone: ['phone-outline', 'teal'],
  crm: ['handshake-outline', 'teal'],
  sfa: ['chart-line', 'rose'],
  webapp: ['application-outline', 'steel'],
};

const lookOf = (name) => ({ icon: LOOKS[name][0], tint: LOOKS[name][1] });

/** Every rule but the hours, in plain words: sections of `{title, rows}`, each row being the props of a Row. */
export function describePolicy(t, policy, unitName) {
  const list = (items) => items.join(t('policy.comma'));
  const row = (field, subtitle) => ({ ...lookOf(field), title: t(`policy.fields.${field}`), subtitle });
  const choice = (field, values) => row(field, t(`policy.rules.${field}.${policy[field]}`, values));
  const { unitId, role } = policy.defaultDirectoryFilter;
  const filter = [unitId && (unitName ?? t('policy.rules.oneUnit')), role].filter(Boolean);

  const protection = [
    choice('copyPasteAllowed'),
    row('sessionIdleMinutes', t('policy.rules.idle', { count: policy.sessionIdleMinutes })),
    choice('mailLabelMandatory'),
    row('browserAllowlist', list(policy.browserAllowlist) || t('policy.rules.noSites')),
  ];
  const android = [
    choice('appListMode', { names: list(policy.appPackages) || t('policy.rules.emptyList') }),
    choice('blockUnknownCalls'),
  ];
  const signIn = [
    row('signInMethods', list(policy.signInMethods.map((method) => t(`policy.rules.signInMethods.${method}`)))),
    choice('signInCodeRequired'),
  ];
  const features = [
    ...Object.entries(policy.features).map(([name, on]) => ({
      ...lookOf(name),
      title: t(`policy.features.${name}`),
      value: t(on ? 'policy.rules.on' : 'policy.rules.off'),
    })),
    row('defaultDirectoryFilter', list(filter) || t('policy.rules.everyone')),
  ];
  const connectors = policy.connectors.map(({ type, name, baseUrl, enabled }) => ({
    ...lookOf(type),
    title: name ?? t(`policy.connectorTypes.${type}`),
    subtitle: baseUrl,
    value: t(enabled ? 'policy.rules.on' : 'policy.rules.off'),
  }));

  return [
    { title: t('policy.admin.protection'), rows: protection },
    { title: t('policy.admin.android'), rows: android },
    { title: t('policy.admin.signIn'), rows: signIn },
    { title: t('policy.fields.features'), rows: features },
    {
      title: t('policy.fields.connectors'),
      rows: connectors.length > 0 ? connectors : [{ subtitle: t('policy.rules.noConnectors') }],
    },
  ];
}
