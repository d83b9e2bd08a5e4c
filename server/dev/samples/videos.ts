export async function seedVideos(): Promise<void> {}
