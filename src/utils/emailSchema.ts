import {z} from 'zod';

/** Outputs the address in lowercase, the form in which accounts are stored. */
export const emailSchema = z
  .string()
  .trim()
  .min(1)
  // A Turkish keyboard capitalises a leading i as İ.
  .transform(address => address.replaceAll('İ', 'i').toLowerCase())
  .pipe(z.email());
