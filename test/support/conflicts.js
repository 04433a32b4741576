import { createLawyer } from './factories.js';
import { ok } from './http.js';

export const switchCheck = (lawyer, checksConflicts) =>
  ok(lawyer.put('/me/conflict-check', { checksConflicts }));

export async function createCheckingLawyer(world, fields) {
  const lawyer = await createLawyer(world, fields);
  await switchCheck(lawyer, true);
  return lawyer;
}
