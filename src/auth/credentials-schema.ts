import { z } from 'zod';

export const credentialsSchema = z.object({
  email: z.string().trim().min(1, 'Enter your e-mail').includes('@', 'Enter an e-mail address, with its @'),
  password: z.string().min(1, 'Enter your password'),
});
export type Credentials = z.infer<typeof credentialsSchema>;
