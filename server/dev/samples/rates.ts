export async function seedRates(): Promise<void> {}
