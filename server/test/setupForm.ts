import { randomUUID } from 'node:crypto';

/** A body for `POST /setup`, with an email that nobody else has. */
export const setupForm = (code: string) => ({
  code,
  chainName: 'Puls',
  gymName: 'Puls Södermalm',
  timezone: 'Europe/Stockholm',
  name: 'Maria Ek',
  email: `admin-${randomUUID().slice(0, 8)}@example.com`,
  password: 'kettlebell on the moon',
  language: 'en',
  concepts: ['Spinning', 'Yoga', 'Strength'],
});
