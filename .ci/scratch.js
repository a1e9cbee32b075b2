const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** Creates a temporary directory that is deleted when the process exits. */
function createScratchDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sleep-journal-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

module.exports = { createScratchDirectory };
