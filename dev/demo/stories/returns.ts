export async function returnStory(): Promise<void> {}
