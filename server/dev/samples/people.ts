export async function seedPeople(): Promise<void> {}
