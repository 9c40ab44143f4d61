import { runProcess, startProcess, type RunningProcess } from './childProcess';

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
