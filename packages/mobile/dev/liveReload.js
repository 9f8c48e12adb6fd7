// Reloads the page when Metro reports a changed module.
function watchModules() {
  const bundleUrl = document.currentScript.src;
  const socket = new WebSocket(`ws://${location.host}/hot`);
  socket.onopen = () =>
    socket.send(
      JSON.stringify({
        type: 'register-entrypoints',
        entryPoints: [bundleUrl],
      }),
    );
  socket.onmessage = ({ data }) => {
    const { type, body } = JSON.parse(data);
    if (type === 'error') console.error(body.message);
    if (type === 'update' && !body.isInitialUpdate && body.modified.length > 0)
      location.reload();
  };
}

if (globalThis.__DEV__) {
  watchModules();
}
