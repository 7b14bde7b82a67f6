/** The password of every account that the demo seed creates. */
export const TEST_PASSWORD = 'qareeb-demo';

export const TEST_LOGINS = {
  /** Owns the first demo store. */
  owner: { email: 'reem@example.com', displayName: 'ريم الأحمد' },
  /** The staff of that store. */
  manager: { email: 'layla@example.com', displayName: 'ليلى منصور' },
  cashier: { email: 'karim@example.com', displayName: 'كريم العلي' },
  member: { email: 'samer@example.com', displayName: 'سامر الخطيب' },
  admin: { email: 'admin@example.com', displayName: 'إدارة قريب' },
};
