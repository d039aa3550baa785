const { execFileSync } = require('node:child_process');

/** Jest's global set-up: compiles Tailwind for the phone, as Metro does. */
module.exports = function compileStyles() {
  process.env.COMPILED_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
};
