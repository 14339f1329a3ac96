import { enabledConnectors } from '@inro/rules/connectors.js';
import { usePolicy } from '../session/context.js';

/** Where the policy lets attachments come from. */
export function useAttachSources() {
  const policy = usePolicy();
  return { storage: enabledConnectors(policy, 'storage').length > 0, phone: policy.features.deviceUploads };
}

export const useCanAttach = () => Object.values(useAttachSources()).some(Boolean);
