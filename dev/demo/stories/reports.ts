export async function reportStory(): Promise<void> {}
