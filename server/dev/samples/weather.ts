export async function seedWeather(): Promise<void> {}
