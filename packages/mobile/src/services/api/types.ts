// The API's types. `npm run api:generate` derives them from the server's openapi.json.
export type * from './generated/schema';
