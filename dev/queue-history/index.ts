export function seedQueueHistory(): void {}
