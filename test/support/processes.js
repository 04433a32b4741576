import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createCaller, eventually, freePort, ok } from './http.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const withSettings = (environment) => ({
  cwd: ROOT,
  env: { PATH: process.env.PATH, PGPASSWORD: process.env.PGPASSWORD, ...environment },
});

export const runTool = promisify(execFile);

/** Runs one of the project's scripts to its end. Gives `{code, output}`. */
export const runScript = (args, environment) =>
  new Promise((resolve) => {
    execFile(process.execPath, args, withSettings(environment), (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });

/** The production server as a process of its own, on the real clock. */
export async function startServerProcess(
  environment,
  [program, ...args] = [process.execPath, 'backend/server.js'],
) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(program, args, withSettings({ ...environment, PORT: String(port) }));
  const exited = once(child, 'exit');
  const server = {
    url,
    output: '',
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (server.output += text));

  await eventually(() => child.exitCode !== null || ok(createCaller(url).get('/health')), 60_000);
  if (child.exitCode !== null) throw new Error(server.output);
  return server;
}
