export async function seedChat(): Promise<void> {}
