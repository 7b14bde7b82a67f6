/** The password of every account that the demo seed creates. */
export const TEST_PASSWORD = 'qareeb-demo';

export const TEST_LOGINS = {
  /** Owns the first demo store. */
  owner: { email: 'reem@example.com', displayName: 'ريم الأحمد' },
  member: { email: 'samer@example.com', displayName: 'سامر الخطيب' },
  admin: { email: 'admin@example.com', displayName: 'إدارة قريب' },
};
