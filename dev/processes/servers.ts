import { runProcess, startProcess, type RunningProcess } from './childProcess';

export const reactNativeCliPath = 'node_modules/react-native/cli.js';

const viteArguments = [
  'node_modules/vite/bin/vite.js',
  '--config',
  'dev/vite.config.mts',
  '--logLevel',
  'warn',
];

/** Runs server/dev/main.ts, which migrates and seeds before it answers GET /health. */
export function startApiServer(
  environment: NodeJS.ProcessEnv,
  hiddenLinePattern?: RegExp,
): RunningProcess {
  return startProcess({
    name: 'server',
    nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
    workingDirectory: 'server',
    environment,
    hiddenLinePattern,
  });
}

/** `dev` serves the sources with hot reload; `preview` serves the output of `buildPreview`. */
export function startPreviewServer(
  command: 'dev' | 'preview',
  port: number,
  environment?: NodeJS.ProcessEnv,
): RunningProcess {
  return startProcess({
    name: 'preview',
    nodeArguments: [
      ...viteArguments,
      command,
      '--port',
      String(port),
      '--strictPort',
    ],
    environment,
  });
}

export function buildPreview(): Promise<void> {
  return runProcess({
    name: 'preview build',
    nodeArguments: [...viteArguments, 'build'],
    environment: { NODE_ENV: 'production' },
  });
}

export function startMetro(port: number, apiBaseUrl: string): RunningProcess {
  return startProcess({
    name: 'metro',
    nodeArguments: [
      reactNativeCliPath,
      'start',
      '--port',
      String(port),
      '--no-interactive',
    ],
    environment: { API_BASE_URL: apiBaseUrl },
    // Metro's banner.
    hiddenLinePattern: /[▒▓]|Welcome to|Fast - Scalable/,
  });
}
