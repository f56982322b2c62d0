import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these relative URLs resolve from either.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CAMPUSES_DIRECTORY = fileURLToPath(new URL('../campuses', import.meta.url));
export const SMTP_WORKER_PATH = fileURLToPath(new URL('../smtpWorker.js', import.meta.url));
