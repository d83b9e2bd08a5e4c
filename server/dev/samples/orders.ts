export async function seedOrders(): Promise<void> {}
