import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { createFramePage } from './framePage.js';

function FrameWebView({ ref, ...props }) {
  const { source, canCopy } = props;
  const holder = useRef(null);
  const page = useRef(null);
  const latest = useRef(props);
  useLayoutEffect(() => void (latest.current = props));
  useLayoutEffect(() => {
    page.current = createFramePage(holder.current, () => latest.current);
    return page.current.destroy;
  }, []);
  useImperativeHandle(ref, () => page.current, []);
  useEffect(() => void (source.ticket && page.current.signOn(source)), [source]);
  useEffect(() => void (canCopy || page.current.forbidCopying()), [canCopy]);
  return <div ref={holder} style={{ display: 'flex', height: '100%' }} />;
}

/** A page cannot fence or erase its frames, so the phone's state only records that the app asked. */
export function webViewStandIns(phone) {
  phone.declare({ canFence: true, fence: null, browsingErasures: 0, backPresses: 0 });
  return {
    browser: {
      WebView: FrameWebView,
      async fence(reachable) {
        if (!phone.getState().canFence) throw new Error('This web view cannot be fenced');
        phone.setState({ fence: reachable });
      },
      erase: async () => phone.setState((state) => ({ browsingErasures: state.browsingErasures + 1 })),
      takeBackButton: (onPress) =>
        phone.subscribe((state, before) => state.backPresses > before.backPresses && onPress()),
    },
  };
}
