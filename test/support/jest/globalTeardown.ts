export default async function tearDownTestRun(): Promise<void> {
  await globalThis.tearDownTestRun?.();
}
