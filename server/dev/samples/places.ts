export async function seedPlaces(): Promise<void> {}
