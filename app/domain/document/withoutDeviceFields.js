const withoutReminder = session => (session?.notificationId == null ? session : { ...session, notificationId: null })

/** Drops what means something on one device only. It also takes a file that hasn't been checked yet. */
export function withoutDeviceFields({ filePath, quietSessionIds, ...document }) {
  return Array.isArray(document.sessions) ? { ...document, sessions: document.sessions.map(withoutReminder) } : document
}
