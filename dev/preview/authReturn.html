<!doctype html>
<meta charset="utf-8" />
<title>Inro</title>
<p>You can close this window.</p>
<script>
  const channel = new BroadcastChannel('auth-return');
  channel.onmessage = () => window.close();
  channel.postMessage(location.href);
</script>
