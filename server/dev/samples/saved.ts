export async function seedSaved(): Promise<void> {}
