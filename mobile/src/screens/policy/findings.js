export const FINDING_LOOKS = {
  app_blocked: { icon: 'cellphone-remove', tint: 'rose' },
  app_missing: { icon: 'cellphone-arrow-down', tint: 'orange' },
  app_check_failed: { icon: 'cellphone-lock', tint: 'rose' },
  app_check_skipped: { icon: 'cellphone-information', tint: 'steel' },
};
