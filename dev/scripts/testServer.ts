// Runs the server's tests with the variables of .env. Arguments are passed to `cargo test`.
import { checkDatabase } from './database';
import { runProcess, runScript } from './processes';

runScript(async (signal) => {
  await checkDatabase();
  const args = [
    'test',
    '--manifest-path',
    'server/Cargo.toml',
    '--workspace',
    '--locked',
    ...process.argv.slice(2),
  ];
  await runProcess('cargo', args, { signal, detached: true });
});
