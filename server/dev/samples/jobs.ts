export async function seedJobs(): Promise<void> {}
