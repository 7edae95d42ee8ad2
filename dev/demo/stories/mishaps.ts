export async function mishapStory(): Promise<void> {}
