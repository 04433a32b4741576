/** Why a file cannot be read or made, in words fit to show. */
export class Refusal extends Error {}

export const NEEDS_PASSWORD =
  'This file needs a password to open. Save a copy without the password, and upload that.';

export const TOO_COMPLEX =
  'This document is too complex to process. Save a simpler copy or a part of it, and try that.';
