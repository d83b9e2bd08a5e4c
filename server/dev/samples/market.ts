export async function seedMarket(): Promise<void> {}
