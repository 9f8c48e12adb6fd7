// Starts the API and the browser preview, and stops both when either ends or on Ctrl-C.
import concurrently from 'concurrently';
import fs from 'node:fs';
import net from 'node:net';

const PYTHON_PATH = '.venv/bin/python';
const SERVER_DIRECTORY = 'packages/server';
const ports = {
  API_PORT: process.env.API_PORT ?? '8000',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '8091',
};

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

if (!fs.existsSync(`${SERVER_DIRECTORY}/${PYTHON_PATH}`)) {
  exitWithError(
    "The server's packages are missing. Run: npm run server:install",
  );
}
for (const [variableName, port] of Object.entries(ports)) {
  if (!(await isPortFree(port))) {
    exitWithError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
}

const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON_PATH} -m dev serve`,
      cwd: SERVER_DIRECTORY,
      env: ports,
    },
    {
      name: 'app',
      command: `npm run --silent preview --workspace mobile -- --port ${ports.PREVIEW_PORT}`,
      env: ports,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'green'] },
);

// The server prints its address once the database is ready.
commands[0].stdout.subscribe(output => {
  if (output.toString().includes('API: ')) {
    console.log(
      `\nOpen Vozi at http://127.0.0.1:${ports.PREVIEW_PORT} (the first load takes about half a minute).\n`,
    );
  }
});

await result.catch(() => process.exit(1));
