import { spawn, type ChildProcess } from 'node:child_process';

/** Without these, the CLI contacts Expo's servers and opens its own interface. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI as a child process that ends when this process does. */
export function spawnExpo(cliArguments: string[], stdout: 'inherit' | 'pipe'): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', stdout, 'inherit'],
  });
  process.on('exit', () => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  return child;
}
