export async function countStory(): Promise<void> {}
