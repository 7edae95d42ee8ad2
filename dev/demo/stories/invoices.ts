export async function invoiceStory(): Promise<void> {}
