import { signInRequestSchema } from '../../common/schemas/accounts.js';
import { makeModerator } from '../services/accounts/accountService.js';
import { parse } from '../utils/input.js';

export const usage = 'EMAIL';

export const accepts = (args) => args.length === 1;

export async function run(context, [address]) {
  const { email } = parse(signInRequestSchema, { email: address });
  await makeModerator(context, email);
  console.log(`${email} is a moderator, and can sign in at ${context.settings.PUBLIC_URL}`);
}
