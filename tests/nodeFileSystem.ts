// The subset of expo-file-system that the app uses, implemented on a temporary directory. Like the
// native module, it throws on a missing parent, a missing entry and a closed handle.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const FileMode = { WriteOnly: 'w' } as const;

class Entry {
  readonly uri: string;
  protected readonly filePath: string;

  constructor(base: Entry | string, ...names: string[]) {
    this.filePath = path.join(fileURLToPath(typeof base === 'string' ? base : base.uri), ...names);
    this.uri = pathToFileURL(this.filePath).href;
  }

  get name(): string {
    return path.basename(this.filePath);
  }

  get exists(): boolean {
    return fs.existsSync(this.filePath);
  }

  delete(): void {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}): void {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.filePath, { recursive: intermediates });
  }

  list(): Entry[] {
    return fs.readdirSync(this.filePath).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size(): number {
    return fs.statSync(this.filePath).size;
  }

  get extension(): string {
    return path.extname(this.filePath);
  }

  create(): void {
    fs.writeFileSync(this.filePath, '', { flag: 'wx' });
  }

  async move(destination: File): Promise<void> {
    fs.renameSync(this.filePath, destination.filePath);
  }

  async text(): Promise<string> {
    return fs.readFileSync(this.filePath, 'utf8');
  }

  open() {
    const descriptor = fs.openSync(this.filePath, fs.constants.O_WRONLY);
    return {
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  cache: new Directory(pathToFileURL(fs.mkdtempSync(path.join(os.tmpdir(), 'cache-'))).href),
};
