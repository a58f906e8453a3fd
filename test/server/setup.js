import { createFakeAiClient } from './clients';

beforeEach(() => createFakeAiClient(process.env.FAKE_AI_URL).resetBehavior());
