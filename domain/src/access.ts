export const roles = ['surgeon', 'nurse', 'manager', 'rep'] as const;
export type Role = (typeof roles)[number];

export const modules = ['surgeries', 'implants', 'inventory', 'returns', 'invoices', 'profile'] as const;
export type Module = (typeof modules)[number];

export interface Permission {
  roles: readonly Role[];
  /** Any one of these must be enabled. Absent when no module is needed. */
  modules?: readonly Module[];
}

const clinicStaff = ['surgeon', 'nurse', 'manager'] as const;
const decisionMakers = ['surgeon', 'manager'] as const;

/** Who may do what. Routes and screens both name a row, so they cannot disagree. */
export const permissions = {
  anyMember: { roles },
  surgeries: { roles: clinicStaff, modules: ['surgeries'] },
  implants: { roles: clinicStaff, modules: ['implants'] },
  // A client without the Surgeries module picks or creates the surgery inside the scan flow.
  theatre: { roles: clinicStaff, modules: ['surgeries', 'implants'] },
  recalledSurgeries: { roles: clinicStaff },
  inventory: { roles, modules: ['inventory'] },
  // A lens still in transit may turn up in theatre.
  receiveUnit: { roles, modules: ['inventory', 'implants'] },
  returns: { roles, modules: ['returns'] },
  scanning: { roles, modules: ['implants', 'inventory', 'returns'] },
  invoices: { roles: decisionMakers, modules: ['invoices'] },
  purchaseOrders: { roles: decisionMakers, modules: ['implants'] },
  profile: { roles, modules: ['profile'] },
  readAddresses: { roles, modules: ['profile', 'surgeries'] },
  editAddresses: { roles: decisionMakers, modules: ['profile'] },
  editAutoRestock: { roles: decisionMakers },
  editTargets: { roles: decisionMakers, modules: ['inventory'] },
  expiryMail: { roles: ['manager', 'rep'], modules: ['inventory'] },
  repStock: { roles: ['rep'], modules: ['inventory'] },
} as const satisfies Record<string, Permission>;

export type AccessRefusal = 'no_access' | 'module_disabled';

export function checkAccess(
  permission: Permission,
  member: { role: Role; modules: readonly Module[] },
): AccessRefusal | null {
  if (permission.modules && !permission.modules.some((module) => member.modules.includes(module))) {
    return 'module_disabled';
  }
  return permission.roles.includes(member.role) ? null : 'no_access';
}
