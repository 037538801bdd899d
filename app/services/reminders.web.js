/** A page can't notify once it is closed, so in a browser the Library's badge is the only reminder. */
export const reminders = {
  isAvailable: false,
  permission: async () => 'refused',
  askPermission: async () => false,
  schedule: async () => null,
  cancel: async () => {},
  list: async () => [],
  onTap: () => () => {},
}
