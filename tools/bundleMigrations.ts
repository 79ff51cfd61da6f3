import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

// Vite, Metro and Jest all import JSON with no set-up; each would need its own loader for .sql.
const statements = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(
  migration => migration.sql.map(statement => statement.trim()),
);
writeFileSync(
  'drizzle/migrations.json',
  `${JSON.stringify(statements, null, 2)}\n`,
);
