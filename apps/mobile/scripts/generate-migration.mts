// Usage: npm run generate:migration -- NAME
// Adds a migration for the changes in src/db/schema, and bundles all migrations as JSON for the app.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationName = process.argv[2];
if (!migrationName) throw new Error('NAME is required: npm run generate:migration -- NAME');

process.chdir(path.dirname(import.meta.dirname));
const options = ['--dialect=sqlite', '--casing=snake_case', '--schema=src/db/schema', '--out=migrations'];
execFileSync('drizzle-kit', ['generate', ...options, `--name=${migrationName}`], { stdio: 'inherit' });

const migrations = readMigrationFiles({ migrationsFolder: 'migrations' }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync('src/db/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
