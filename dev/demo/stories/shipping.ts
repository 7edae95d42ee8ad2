export async function shippingStory(): Promise<void> {}
