export async function lossStory(): Promise<void> {}
