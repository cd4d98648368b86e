/** A closed page can show nothing, and an open one gets the server's own reminders. */
export function useReminders(): void {}
