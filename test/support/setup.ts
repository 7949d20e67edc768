import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270108 });

beforeEach(() => setTimeZone('Europe/London'));
