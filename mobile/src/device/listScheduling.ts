/** A phone draws a list's further rows without being asked. */
export function keepListsDrawing(): void {}
