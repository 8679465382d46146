// Generates the API's types and request functions from the server's contract.
import { defineConfig } from 'orval';

export default defineConfig({
  ensigo: {
    input: {
      target: 'server/api/openapi.yaml',
      filters: { mode: 'exclude', tags: ['transport'], includeUnreferencedSchemas: true },
    },
    output: {
      target: 'api/generated/index.ts',
      client: 'axios-functions',
      formatter: 'prettier',
      override: { mutator: { path: 'api/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
