/** The fields of NotificationPrefs, in display order. */
export const NOTIFICATION_TYPES = [
  { name: 'connections', icon: 'person-add' },
  { name: 'proposals', icon: 'paper-plane' },
  { name: 'applications', icon: 'briefcase' },
  { name: 'weekly', icon: 'stats-chart' },
];
