import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from './projectRoot';

/** Runs the Tailwind CLI on global.css. NativeWind's preset emits different CSS per `platform`. */
export async function compileStylesheet(platform: 'web' | 'ios'): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
    { cwd: PROJECT_ROOT, env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  return stdout;
}
