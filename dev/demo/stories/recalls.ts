export async function recallStory(): Promise<void> {}
