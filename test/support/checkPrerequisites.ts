import { runEntryPoint } from '@quadside/server/platform/entryPoint';
import { findChromium } from '../e2e/support/chromium';

// The journeys run last, so a missing browser is reported before the other suites start.
await runEntryPoint(async () => void findChromium());
