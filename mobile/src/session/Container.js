import { useEffect } from 'react';
import { forgetPictures } from '../components/Picture.js';
import { useRuntime, useSession } from './context.js';
import { Cover } from './Cover.js';
import { supervise } from './supervise.js';
import { useClipboardGuard } from './useClipboardGuard.js';

/** The walls around every screen. */
export function Container({ children }) {
  const runtime = useRuntime();
  const workspace = useSession((state) => state.workspace);
  useEffect(() => void runtime.device.guardScreen(), [runtime]);
  useEffect(() => supervise(runtime), [runtime]);
  useEffect(() => workspace?.onWipe(forgetPictures), [workspace]);
  useClipboardGuard();
  return (
    <>
      {children}
      {workspace && <Cover />}
    </>
  );
}
