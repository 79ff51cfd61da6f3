import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/shared/infrastructure/records/schema.ts',
  out: './drizzle',
  casing: 'snake_case',
});
