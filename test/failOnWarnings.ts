import { format } from 'node:util';

const warnings: string[] = [];

// React reports its warnings through `console.error`.
for (const methodName of ['error', 'warn'] as const) {
  console[methodName] = (...values) => warnings.push(new Error(format(...values)).stack);
}

function assertNoWarnings() {
  expect(warnings.splice(0)).toEqual([]);
}

afterEach(assertNoWarnings);
afterAll(assertNoWarnings);
