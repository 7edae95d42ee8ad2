export async function targetStory(): Promise<void> {}
