/** The environment variables through which the global setup passes values to the test workers. */
type SetupVariable = 'TEST_STYLES_PATH' | 'TEST_DICTIONARY_LAUNCHER_URL';

export function setSetupVariable(name: SetupVariable, value: string): void {
  process.env[name] = value;
}

export function getSetupVariable(name: SetupVariable): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: Jest's globalSetup did not run`);
  return value;
}
